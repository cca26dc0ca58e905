import type { ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import { PostFeed } from "@/components/posts/PostFeed";
import { WallEmptyState } from "@/components/posts/WallEmptyState";
import { WallHeader } from "@/components/posts/WallHeader";
import { useWallFilter } from "@/hooks/posts/useWallFilter";

export default function WallScreen(): ReactNode {
  const [filter, setFilter] = useWallFilter();
  return (
    <Screen hasHero>
      <PostFeed
        key={filter}
        scope={{ filter }}
        header={<WallHeader filter={filter} onFilterChange={setFilter} />}
        emptyState={
          <WallEmptyState filter={filter} onFilterChange={setFilter} />
        }
      />
    </Screen>
  );
}

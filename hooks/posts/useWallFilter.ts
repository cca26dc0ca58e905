import { useState } from "react";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import type { FeedFilter } from "@/services/database/queries/feeds";
import { countFriendships } from "@/services/database/queries/friendships";
import { getActiveGroups } from "@/services/database/queries/groups";

/** An account with no friend and no group opens on Friends, whose empty state says how to start. */
export function useWallFilter(): [FeedFilter, (filter: FeedFilter) => void] {
  const [selectedFilter, selectFilter] = useState<FeedFilter | null>(null);
  const friendCount = useDatabaseQuery(countFriendships, "accepted");
  const groupCount = useDatabaseQuery(getActiveGroups).length;
  const defaultFilter = friendCount + groupCount > 0 ? "all" : "friends";
  return [selectedFilter ?? defaultFilter, selectFilter];
}

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { type LoadState, usePull } from "@/hooks/usePull";
import { useRemoteData } from "@/hooks/useRemoteData";
import { matchesSearch } from "@/lib/text";
import {
  fetchJoinableGroups,
  MAX_GROUP_SEARCH_COUNT,
} from "@/services/api/groups";
import type { ApiSchemas } from "@/services/api/types";
import {
  getOwnGroups,
  type GroupWithMembership,
} from "@/services/database/queries/groups";
import { groupsPull } from "@/services/sync/features/groups";

interface GroupSearch {
  ownGroups: GroupWithMembership[];
  ownLoadState: LoadState;
  otherGroups: ApiSchemas["Group"][];
  otherLoadState: LoadState;
  isTruncated: boolean;
}

/** Lists the user's matching groups from the phone, and the other matching groups from the server. */
export function useGroupSearch(query: string): GroupSearch {
  const ownLoadState = usePull(groupsPull);
  const ownGroups = useDatabaseQuery(getOwnGroups);
  const search = useRemoteData(query, ({ api }) =>
    fetchJoinableGroups(api, query),
  );
  const ownIds = new Set(ownGroups.map((group) => group.id));

  function refreshLists(): void {
    ownLoadState.refresh();
    search.refresh();
  }

  return {
    ownGroups: ownGroups.filter((group) => matchesSearch(group.name, query)),
    ownLoadState: { ...ownLoadState, refresh: refreshLists },
    otherGroups: (search.data ?? []).filter((group) => !ownIds.has(group.id)),
    otherLoadState: search,
    isTruncated: search.data?.length === MAX_GROUP_SEARCH_COUNT,
  };
}

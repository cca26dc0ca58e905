import { matchesSearch } from "@/lib/text";
import { fetchUsers, MAX_USER_SEARCH_COUNT } from "@/services/api/users";
import { getOtherUsers } from "@/services/database/queries/users";
import type { User } from "@/services/database/schema/accounts";

import { useDatabaseQuery } from "./useDatabaseQuery";
import type { LoadState } from "./usePull";
import { useRemoteData } from "./useRemoteData";

const MAX_RESULT_COUNT = 100;

/** Lists the matching hunters whom this phone knows, then, for a non-empty `query`, those that the server finds. */
export function useHunterSearch(query: string): {
  hunters: User[];
  loadState: LoadState;
  isTruncated: boolean;
} {
  const knownHunters = useDatabaseQuery(getOtherUsers);
  const trimmedQuery = query.trim();
  const search = useRemoteData(trimmedQuery, async ({ api }) =>
    trimmedQuery ? fetchUsers(api, { query: trimmedQuery }) : [],
  );
  const isMatch = (hunter: User): boolean =>
    matchesSearch(hunter.displayName, trimmedQuery);

  // While a request runs, `search.data` belongs to the previous query.
  const foundHunters = (search.data ?? []).filter(
    (hunter) => search.status === "loaded" || isMatch(hunter),
  );
  const huntersById = new Map(
    [...knownHunters.filter(isMatch), ...foundHunters].map((hunter) => [
      hunter.id,
      hunter,
    ]),
  );
  return {
    hunters: [...huntersById.values()].slice(0, MAX_RESULT_COUNT),
    loadState: search,
    isTruncated:
      huntersById.size > MAX_RESULT_COUNT ||
      search.data?.length === MAX_USER_SEARCH_COUNT,
  };
}

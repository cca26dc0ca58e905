import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import type { LoadState } from "@/hooks/usePull";
import { useRemoteData } from "@/hooks/useRemoteData";
import { matchesSearch } from "@/lib/text";
import { fetchUsers, MAX_USER_SEARCH_COUNT } from "@/services/api/users";
import { getBlockedUsers } from "@/services/database/queries/blocks";
import { getOtherUsers } from "@/services/database/queries/users";
import type { Country, User } from "@/services/database/schema/accounts";

interface HunterDirectory {
  hunters: User[];
  loadState: LoadState;
  /** The search failed, so `hunters` has only those whom this phone knows. */
  isLocal: boolean;
  isTruncated: boolean;
}

export function useHunterDirectory(
  query: string,
  country: Country | undefined,
): HunterDirectory {
  const knownHunters = useDatabaseQuery(getOtherUsers);
  const blockedIds = useDatabaseQuery(getBlockedUsers).map((user) => user.id);
  const search = useRemoteData(`${country}:${query}`, ({ api }) =>
    fetchUsers(api, { query, country }),
  );
  const isLocal = search.status === "offline" || search.status === "error";
  const isMatch = (hunter: User): boolean =>
    (!country || hunter.country === country) &&
    matchesSearch(hunter.displayName, query);
  const hunters = isLocal ? knownHunters.filter(isMatch) : (search.data ?? []);

  return {
    hunters: hunters.filter((hunter) => !blockedIds.includes(hunter.id)),
    loadState: search,
    isLocal,
    isTruncated: search.data?.length === MAX_USER_SEARCH_COUNT,
  };
}

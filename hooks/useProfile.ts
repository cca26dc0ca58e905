import { getProfile } from "@/services/database/queries/users";
import type { Profile } from "@/services/database/schema/accounts";

import { useDatabaseQuery } from "./useDatabaseQuery";

export function useProfile(): Profile {
  return useDatabaseQuery(getProfile);
}

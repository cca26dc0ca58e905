import type { ApiSchemas } from "@/services/api/types";
import { getProfile, storeProfile } from "@/services/database/queries/users";
import type { Session } from "@/services/session";
import {
  PROFILE_ENTITY_KEY,
  updateProfileHandler,
} from "@/services/sync/features/accounts";
import { enqueueWrite } from "@/services/sync/outbox";

export function updateProfile(
  session: Session,
  changes: ApiSchemas["ProfileUpdate"],
): void {
  const { database } = session;
  const profile = { ...getProfile(database), ...changes };
  const { displayName, country, photoKey, locale, isMailEnabled } = profile;

  database.runTransaction(() => {
    storeProfile(database, profile);
    enqueueWrite(session, updateProfileHandler, {
      entityKey: PROFILE_ENTITY_KEY,
      payload: {
        displayName,
        country: country ?? undefined,
        photoKey,
        locale,
        isMailEnabled,
      },
      mediaKeys: photoKey ? [photoKey] : [],
      summary: displayName,
    });
  });
}

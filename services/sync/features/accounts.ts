import type { ApiSchemas } from "@/services/api/types";
import { fetchProfile, patchProfile } from "@/services/api/users";
import { storeProfile } from "@/services/database/queries/users";
import type { FeatureSync, OutboxHandler, Pull } from "@/services/sync/types";

export const PROFILE_ENTITY_KEY = "profile";

export const updateProfileHandler: OutboxHandler<
  ApiSchemas["ProfileUpdate"],
  ApiSchemas["Profile"]
> = {
  kind: "updateProfile",
  queue: "default",
  labelKey: "accounts.outbox.updateProfile",
  sendPayload: ({ api }, changes) => patchProfile(api, changes),
  storeResult: ({ database }, profile) => storeProfile(database, profile),
};

export const profilePull: Pull<ApiSchemas["Profile"]> = {
  key: "profile",
  fetchData: ({ api }) => fetchProfile(api),
  storeData({ database }, profile, guard) {
    if (guard.canOverwrite(PROFILE_ENTITY_KEY)) {
      storeProfile(database, profile);
    }
  },
};

export const accountsSync: FeatureSync = {
  handlers: [updateProfileHandler],
  pulls: [profilePull],
};

import * as featureSyncs from "@/services/sync/features";

// An updated app inherits the outbox of the former version. Append each release's new kinds, and never remove one.
const RELEASED_KINDS = [
  "acceptFriendRequest",
  "acceptParticipation",
  "acknowledgeAlert",
  "acknowledgeBriefing",
  "answerInvitation",
  "approveGroupMember",
  "blockHunter",
  "cancelHuntDay",
  "correctReport",
  "createComment",
  "createFlag",
  "createGroup",
  "createHuntDay",
  "createObservation",
  "createPost",
  "createTerritory",
  "deleteComment",
  "deleteDriveSession",
  "deleteGroup",
  "deletePost",
  "deleteReport",
  "deleteTerritory",
  "endHunt",
  "inviteHunter",
  "joinGroup",
  "leaveGroup",
  "leaveTerritory",
  "markNotificationsRead",
  "raiseAlert",
  "removeFriendship",
  "removeGroupMember",
  "removeGuest",
  "removeInvitation",
  "renameTerritory",
  "reportAnimal",
  "requestParticipation",
  "resolveAlert",
  "saveBriefing",
  "saveCheckIn",
  "saveDriveSession",
  "saveFeature",
  "saveFeatureBatch",
  "saveRosterEntry",
  "saveStandPlan",
  "saveTerritoryLink",
  "saveTerritoryShare",
  "sendFriendRequest",
  "sendMessage",
  "setGroupMemberRole",
  "setLike",
  "setSearchOutcome",
  "startLiveHunt",
  "unblockHunter",
  "updateAlertPosition",
  "updateGroup",
  "updateHuntDay",
  "updatePost",
  "updateProfile",
];

const currentKinds = Object.values(featureSyncs).flatMap((feature) =>
  feature.handlers.map((handler) => handler.kind),
);

test("every released outbox kind still has a handler", () => {
  expect(RELEASED_KINDS.filter((kind) => !currentKinds.includes(kind))).toEqual(
    [],
  );
});

test("no two handlers have the same kind", () => {
  expect(currentKinds).toEqual([...new Set(currentKinds)]);
});

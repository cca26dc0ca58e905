import {
  deleteMember,
  type MemberReference,
  patchGroup,
  patchMember,
  postGroup,
  postGroupJoin,
  postMemberApproval,
  sendGroupDeletion,
} from "@/services/api/groups";
import type { ApiSchemas } from "@/services/api/types";
import { deleteMemberRows } from "@/services/database/queries/groupMembers";
import { deleteGroupRow } from "@/services/database/queries/groups";
import { pullAfterAccessChange } from "@/services/sync/pullAfterAccessChange";
import type { OutboxHandler } from "@/services/sync/types";

import { groupsPull } from "./pulls";

export const createGroupHandler: OutboxHandler<ApiSchemas["GroupCreation"]> = {
  kind: "createGroup",
  queue: "default",
  labelKey: "groups.outbox.create",
  sendPayload: ({ api }, group) => postGroup(api, group),
  onConfirmed: pullAfterAccessChange,
  revertWrite: ({ database }, group) => deleteGroupRow(database, group.id),
};

export const updateGroupHandler: OutboxHandler<ApiSchemas["GroupCreation"]> = {
  kind: "updateGroup",
  queue: "default",
  labelKey: "groups.outbox.update",
  sendPayload: ({ api }, { id, ...changes }) => patchGroup(api, id, changes),
  onConfirmed: pullAfterAccessChange,
};

export const deleteGroupHandler: OutboxHandler<{ groupId: string }> = {
  kind: "deleteGroup",
  queue: "default",
  labelKey: "groups.outbox.delete",
  sendPayload: ({ api }, { groupId }) => sendGroupDeletion(api, groupId),
  onConfirmed: pullAfterAccessChange,
};

export const joinGroupHandler: OutboxHandler<
  MemberReference & { requestId: string }
> = {
  kind: "joinGroup",
  queue: "default",
  labelKey: "groups.outbox.join",
  sendPayload: ({ api }, { groupId, requestId }) =>
    postGroupJoin(api, groupId, requestId),
  onConfirmed: pullAfterAccessChange,
  revertWrite: ({ database }, { groupId }) =>
    deleteMemberRows(database, groupId),
};

export const leaveGroupHandler: OutboxHandler<MemberReference> = {
  kind: "leaveGroup",
  queue: "default",
  labelKey: "groups.outbox.leave",
  sendPayload: ({ api }, member) => deleteMember(api, member),
  onConfirmed: pullAfterAccessChange,
};

export const approveMemberHandler: OutboxHandler<MemberReference> = {
  kind: "approveGroupMember",
  queue: "default",
  labelKey: "groups.outbox.approveMember",
  sendPayload: ({ api }, member) => postMemberApproval(api, member),
  onConfirmed: ({ pulls }) => void pulls.runPull(groupsPull),
};

export const setMemberRoleHandler: OutboxHandler<
  MemberReference & ApiSchemas["GroupMemberUpdate"]
> = {
  kind: "setGroupMemberRole",
  queue: "default",
  labelKey: "groups.outbox.setMemberRole",
  sendPayload: ({ api }, { role, ...member }) =>
    patchMember(api, member, { role }),
  onConfirmed: ({ pulls }) => void pulls.runPull(groupsPull),
};

export const removeMemberHandler: OutboxHandler<MemberReference> = {
  kind: "removeGroupMember",
  queue: "default",
  labelKey: "groups.outbox.removeMember",
  sendPayload: ({ api }, member) => deleteMember(api, member),
  onConfirmed: ({ pulls }) => void pulls.runPull(groupsPull),
};

import {
  and,
  eq,
  getTableColumns,
  isNotNull,
  type SQL,
  sql,
} from "drizzle-orm";

import { compareNames, sortByDisplayName } from "@/lib/sorting";
import type { Database } from "@/services/database/database";
import { type User, users } from "@/services/database/schema/accounts";
import {
  type Group,
  groupMembers,
  type GroupRole,
  groups,
  type MembershipStatus,
  type NewGroup,
} from "@/services/database/schema/groups";
import { upsertRows } from "@/services/database/upsertRows";

import { deleteMemberRows } from "./groupMembers";
import { getProfile } from "./users";

/** `role` and `status` are the signed-in user's, and null for a non-member. */
export interface GroupWithMembership extends Group {
  role: GroupRole | null;
  status: MembershipStatus | null;
}

export interface MemberUser extends User {
  role: GroupRole;
}

export function getGroupKey(groupId: string): string {
  return `group:${groupId}`;
}

function selectGroups(
  database: Database,
  condition: SQL,
): GroupWithMembership[] {
  const isOwnMembership = and(
    eq(groupMembers.groupId, groups.id),
    eq(groupMembers.userId, getProfile(database).id),
  );
  return database
    .select({
      ...getTableColumns(groups),
      role: groupMembers.role,
      status: groupMembers.status,
    })
    .from(groups)
    .leftJoin(groupMembers, isOwnMembership)
    .where(condition)
    .all()
    .sort((first, second) => compareNames(first.name, second.name));
}

/** Returns the groups that the user has joined or asked to join, by name. */
export function getOwnGroups(database: Database): GroupWithMembership[] {
  return selectGroups(database, isNotNull(groupMembers.status));
}

/** Returns the groups in which the user is an active member, by name. */
export function getActiveGroups(database: Database): GroupWithMembership[] {
  return selectGroups(database, eq(groupMembers.status, "active"));
}

export function findGroup(
  database: Database,
  groupId: string,
): GroupWithMembership | undefined {
  return selectGroups(database, eq(groups.id, groupId))[0];
}

/** Returns the active members, the signed-in user included, or the hunters who ask to join, by name. */
export function getGroupMembers(
  database: Database,
  groupId: string,
  status: MembershipStatus,
): MemberUser[] {
  return sortByDisplayName(
    database
      .select({ ...getTableColumns(users), role: groupMembers.role })
      .from(groupMembers)
      .innerJoin(users, eq(users.id, groupMembers.userId))
      .where(
        and(eq(groupMembers.groupId, groupId), eq(groupMembers.status, status)),
      )
      .all(),
  );
}

export function storeGroup(database: Database, group: NewGroup): void {
  upsertRows(database, groups, [groups.id], [group]);
}

export function updateGroupRow(
  database: Database,
  groupId: string,
  changes: Partial<Group>,
): void {
  database.update(groups).set(changes).where(eq(groups.id, groupId)).run();
}

export function addToMemberCount(
  database: Database,
  groupId: string,
  increment: number,
): void {
  database
    .update(groups)
    .set({ memberCount: sql`${groups.memberCount} + ${increment}` })
    .where(eq(groups.id, groupId))
    .run();
}

/** Also deletes the group's members. */
export function deleteGroupRow(database: Database, groupId: string): void {
  deleteMemberRows(database, groupId);
  database.delete(groups).where(eq(groups.id, groupId)).run();
}

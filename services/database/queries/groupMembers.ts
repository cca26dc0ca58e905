import { and, eq, type SQL } from "drizzle-orm";

import type { MemberReference } from "@/services/api/groups";
import type { Database } from "@/services/database/database";
import {
  type GroupMember,
  groupMembers,
} from "@/services/database/schema/groups";
import { upsertRows } from "@/services/database/upsertRows";

export function getMemberKey({ groupId, userId }: MemberReference): string {
  return `groupMember:${groupId}:${userId}`;
}

function matchMember({ groupId, userId }: MemberReference): SQL | undefined {
  return and(
    eq(groupMembers.groupId, groupId),
    eq(groupMembers.userId, userId),
  );
}

export function getMemberRows(
  database: Database,
  groupId: string,
): GroupMember[] {
  return database
    .select()
    .from(groupMembers)
    .where(eq(groupMembers.groupId, groupId))
    .all();
}

export function findMemberRow(
  database: Database,
  member: MemberReference,
): GroupMember | undefined {
  return database.select().from(groupMembers).where(matchMember(member)).get();
}

export function isLastAdmin(
  database: Database,
  groupId: string,
  userId: string,
): boolean {
  const admins = getMemberRows(database, groupId).filter(
    (member) => member.role === "admin",
  );
  return admins.length === 1 && admins[0].userId === userId;
}

export function storeMembers(database: Database, members: GroupMember[]): void {
  upsertRows(
    database,
    groupMembers,
    [groupMembers.groupId, groupMembers.userId],
    members,
  );
}

export function deleteMemberRow(
  database: Database,
  member: MemberReference,
): void {
  database.delete(groupMembers).where(matchMember(member)).run();
}

export function deleteMemberRows(database: Database, groupId: string): void {
  database.delete(groupMembers).where(eq(groupMembers.groupId, groupId)).run();
}

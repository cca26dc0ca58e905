import { getTableColumns, getTableName, isTable } from "drizzle-orm";

import { USER_ID_COLUMNS } from "@/services/database/queries/unreferencedUsers";
import { getOtherUsers } from "@/services/database/queries/users";
import { sendFriendRequest } from "@/services/operations/friends";
import { getUserSummary } from "@/test/fakeServer/routes/accounts";
import { answerInvitation, inviteHunter } from "@/test/support/api/hunts";
import { createMessage } from "@/test/support/api/live";
import { createSharingPhone } from "@/test/support/liveHunt";
import {
  advanceTime,
  createServerUser,
  createSignedInPhone,
} from "@/test/support/phone";
import { loadSchemaExports } from "@/test/support/schema";

const NON_USER_ID_NAMES = [
  "driveId",
  "groupId",
  "huntDayId",
  "postId",
  "standId",
  "subjectId",
  "territoryId",
];
// These rows hold the name themselves, take it from the hunt's roster, or belong to the signed-in user.
const COLUMNS_WITHOUT_USER_LOOKUP = [
  "briefing_acknowledgements.userId",
  "emergency_alerts.senderId",
  "observations.userId",
  "participant_positions.userId",
  "stand_check_ins.personId",
];

function getSuggestedIds(phone) {
  return getOtherUsers(phone.session.database).map((user) => user.id);
}

test("a deleted account is no longer suggested after the next start", async () => {
  const { phone, organiser, huntDayId } = await createSharingPhone();
  const invitee = await createServerUser(phone.server);
  await inviteHunter(organiser, huntDayId, invitee);
  await answerInvitation(invitee, huntDayId);
  await createMessage(invitee, huntDayId, "En place");
  await advanceTime();
  expect(getSuggestedIds(phone)).toContain(invitee.id);

  await invitee.api.delete("/me");
  await advanceTime();
  await phone.restartApp();

  expect(getSuggestedIds(phone)).toEqual([organiser.id]);
});

test("the addressee of an unsent request is kept through an offline restart", async () => {
  const phone = await createSignedInPhone();
  const addressee = await createServerUser(phone.server);
  await phone.setConnected(false);
  sendFriendRequest(phone.session, getUserSummary(phone.server, addressee.id));

  await phone.restartApp();

  expect(getSuggestedIds(phone)).toEqual([addressee.id]);
});

test("USER_ID_COLUMNS lists every column that needs its user", () => {
  const unlistedColumnNames = Object.values(loadSchemaExports())
    .filter(isTable)
    .flatMap((table) => Object.values(getTableColumns(table)))
    .filter(
      ({ name }) => name.endsWith("Id") && !NON_USER_ID_NAMES.includes(name),
    )
    .filter((column) => !USER_ID_COLUMNS.includes(column))
    .map((column) => `${getTableName(column.table)}.${column.name}`);

  expect(unlistedColumnNames.sort()).toEqual(COLUMNS_WITHOUT_USER_LOOKUP);
});

import { getChatEntries } from "@/services/database/queries/chatEntries";
import { sendMessage } from "@/services/operations/live";
import { createHistoryPull } from "@/services/sync/features/live/historyPull";
import {
  answerInvitation,
  endHunt,
  inviteHunter,
} from "@/test/support/api/hunts";
import { createMessage } from "@/test/support/api/live";
import { createSharingPhone } from "@/test/support/liveHunt";
import { advanceTime, createServerUser } from "@/test/support/phone";

/** Returns a phone that holds one message of the organiser and one of `author`. */
async function createPhoneWithMessages() {
  const { phone, organiser, huntDayId } = await createSharingPhone();
  const author = await createServerUser(phone.server);
  await inviteHunter(organiser, huntDayId, author);
  await answerInvitation(author, huntDayId);
  await createMessage(author, huntDayId, "Deleted");
  await createMessage(organiser, huntDayId, "Kept");
  await advanceTime();
  const getTexts = () =>
    getChatEntries(phone.session.database, huntDayId).map(
      (entry) => entry.text,
    );
  expect(getTexts()).toEqual(["Deleted", "Kept"]);
  return { phone, organiser, author, huntDayId, getTexts };
}

test("a deleted account's messages leave a live hunt's chat", async () => {
  const { author, getTexts } = await createPhoneWithMessages();

  await author.api.delete("/me");
  await advanceTime();

  expect(getTexts()).toEqual(["Kept"]);
});

test("a deleted account's messages leave an ended hunt's chat at the next start", async () => {
  const { phone, organiser, author, huntDayId, getTexts } =
    await createPhoneWithMessages();
  await endHunt(organiser, huntDayId);
  await advanceTime();

  await author.api.delete("/me");
  await phone.restartApp();

  expect(getTexts()).toEqual(["Kept"]);
});

test("an unsent message outlives another account's deletion", async () => {
  const { phone, author, huntDayId, getTexts } =
    await createPhoneWithMessages();
  phone.transport.interceptor = ({ path }, forwardRequest) =>
    path === "/messages" ? null : forwardRequest();
  sendMessage(phone.session, huntDayId, "Unsent");

  await author.api.delete("/me");
  await advanceTime();

  expect(getTexts()).toEqual(["Kept", "Unsent"]);
});

test("without a deletion, stored messages are not fetched again", async () => {
  const { phone, huntDayId } = await createPhoneWithMessages();
  phone.transport.requests.length = 0;

  await phone.session.pulls.runPull(createHistoryPull(huntDayId));

  expect(phone.transport.requests).toHaveLength(1);
});

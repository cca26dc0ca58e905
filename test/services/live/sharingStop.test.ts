import { HOUR_MS, SECOND_MS } from "@/lib/time";
import { findHuntDay } from "@/services/database/queries/huntDays";
import { answerInvitation } from "@/services/operations/invitations";
import { pauseSharing, startSharing } from "@/services/operations/live";
import {
  createAcceptedHuntDay,
  createLiveHunt,
  endHunt,
} from "@/test/support/api/hunts";
import {
  createInviteePhone,
  createSharingPhone,
  getBufferedFixes,
  restartHeadless,
} from "@/test/support/liveHunt";
import { advanceTime } from "@/test/support/phone";

test.each([
  ["a pause", ({ phone, huntDayId }) => pauseSharing(phone.session, huntDayId)],
  [
    "the end of the hunt",
    ({ organiser, huntDayId }) => endHunt(organiser, huntDayId),
  ],
  [
    "a removal",
    ({ phone, organiser, huntDayId }) =>
      organiser.api.delete(
        `/hunt-days/${huntDayId}/invitations/${phone.user.id}`,
      ),
  ],
  ["a sign-out", ({ phone }) => phone.services.authentication.signOut()],
])("%s stops the task", async (_name, runAction) => {
  const context = await createSharingPhone();

  await runAction(context);
  await advanceTime();

  expect(context.locationTask.isStarted).toBe(false);
});

test("a phone in the background learns of the end from its upload, and drops its buffer", async () => {
  const { phone, organiser, huntDayId, locationTask, deliverPositions } =
    await createSharingPhone();
  phone.adapters.deviceMonitor.setForeground(false);
  await endHunt(organiser, huntDayId);

  await deliverPositions(1);

  expect(locationTask.isStarted).toBe(false);
  expect(getBufferedFixes(phone)).toEqual([]);
});

test("a phone in the background learns of its removal from its upload", async () => {
  const { phone, organiser, huntDayId, locationTask, deliverPositions } =
    await createSharingPhone();
  phone.adapters.deviceMonitor.setForeground(false);
  await organiser.api.delete(
    `/hunt-days/${huntDayId}/invitations/${phone.user.id}`,
  );

  await deliverPositions(1);

  expect(locationTask.isStarted).toBe(false);
});

test("a 404 keeps the buffer while the acceptance is still in the outbox", async () => {
  const { phone, huntDayId, deliverPositions } = await createInviteePhone(
    (organiser, [invitee]) =>
      createLiveHunt(organiser, [], { inviteeIds: [invitee.id] }),
  );
  phone.transport.interceptor = (request, forwardRequest) =>
    request.path === "/invitations" ? null : forwardRequest();
  answerInvitation(phone.session, huntDayId, "accepted");
  startSharing(phone.session, huntDayId);

  await deliverPositions(2);

  expect(getBufferedFixes(phone)).toHaveLength(2);
});

test("hunt:ended ends the hunt although requests fail", async () => {
  const { phone, organiser, huntDayId } = await createSharingPhone();
  phone.transport.interceptor = () => null;

  await endHunt(organiser, huntDayId);
  await advanceTime();

  expect(findHuntDay(phone.session.database, huntDayId).state).toBe("ended");
});

test.each([
  ["the start", createLiveHunt],
  ["opening a hunt whose start is unknown", createAcceptedHuntDay],
])(
  "a fix 12 h and 1 s after %s is dropped and stops the task, without any timer",
  async (_name, createHunt) => {
    const { phone, locationTask, getServerFixes } =
      await createSharingPhone(createHunt);

    jest.setSystemTime(Date.now() + 12 * HOUR_MS + SECOND_MS);
    await locationTask.deliverPosition();

    expect([...getBufferedFixes(phone), ...getServerFixes()]).toEqual([]);
    expect(locationTask.isStarted).toBe(false);
  },
);

test("a headless start without a sign-in stops the task", async () => {
  const { phone, locationTask } = await createSharingPhone();
  await phone.services.authentication.signOut();
  await restartHeadless(phone);

  await locationTask.deliverPosition();

  expect(locationTask.isStarted).toBe(false);
});

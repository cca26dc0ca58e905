import { HOUR_MS, SECOND_MS } from "@/lib/time";
import { findHuntDay } from "@/services/database/queries/huntDays";
import { answerInvitation } from "@/services/operations/invitations";
import { pauseSharing, startSharing } from "@/services/operations/live";
import {
  createAcceptedHuntDay,
  createLiveHunt,
  endHunt,
  removeInvitee,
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
      removeInvitee(organiser, huntDayId, phone.user),
  ],
  ["a sign-out", ({ phone }) => phone.services.authentication.signOut()],
])("%s stops the task", async (_name, runAction) => {
  const context = await createSharingPhone();

  await runAction(context);
  await advanceTime();

  expect(context.locationTask.isStarted).toBe(false);
});

test("in the background, an upload after the end stops the task and clears the buffer", async () => {
  const { phone, organiser, huntDayId, locationTask, deliverPositions } =
    await createSharingPhone();
  phone.adapters.deviceMonitor.setForeground(false);
  await endHunt(organiser, huntDayId);

  await deliverPositions(1);

  expect(locationTask.isStarted).toBe(false);
  expect(getBufferedFixes(phone)).toEqual([]);
});

test("in the background, an upload after a removal stops the task", async () => {
  const { phone, organiser, huntDayId, locationTask, deliverPositions } =
    await createSharingPhone();
  phone.adapters.deviceMonitor.setForeground(false);
  await removeInvitee(organiser, huntDayId, phone.user);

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

import { getInvitationKey } from "@/services/database/queries/invitations";
import {
  getOutboxKeys,
  getPrerequisiteItems,
  getUnsentItems,
} from "@/services/database/queries/outboxItems";
import type { Session } from "@/services/session";
import type { FakeServer } from "@/test/fakeServer/fakeServer";

import {
  getHuntStateFact,
  getSubject,
  getSubjectFacts,
  INITIAL_VALUE,
  SHARED_HUNT_ID,
  type Write,
} from "./facts";
import type { SimulatedPhone } from "./simulatedPhone";
import { getPhoneFacts, getServerFacts } from "./views";

/** Whether `facts` has the write's fact exactly once, or lacks it because it or its parent is deleted. */
function isApplied(
  { subject, fact, crossedFact, parentSubject }: Write,
  facts: string[],
) {
  const isParentDeleted =
    parentSubject && getSubjectFacts(facts, parentSubject).length === 0;
  return (
    isParentDeleted ||
    [fact ?? "", crossedFact].includes(getSubjectFacts(facts, subject).join())
  );
}

/** A creation whose response was lost may already show another user's edit. */
function isVisible(write: Write, facts: string[]) {
  const isCreation = write.fact === `${write.subject}=${INITIAL_VALUE}`;
  return (
    isApplied(write, facts) ||
    (isCreation && getSubjectFacts(facts, write.subject).length === 1)
  );
}

function getUnsentWrites({ session, writes }: SimulatedPhone) {
  const unsentKeys = getOutboxKeys(session.database).map(
    (item) => item.entityKey,
  );
  return [...writes.values()].filter(({ entityKey }) =>
    unsentKeys.includes(entityKey),
  );
}

/** Merges the users' views. A fact occurs as many times as in the first view that has it. */
function getAllServerFacts(phones: SimulatedPhone[]) {
  return phones
    .map(({ server, user }) => getServerFacts(server, user.id))
    .reduce((merged, facts) => [
      ...merged,
      ...facts.filter((fact) => !merged.includes(fact)),
    ]);
}

export function expectUnsentWritesVisible(phone: SimulatedPhone) {
  const writes = getUnsentWrites(phone).filter((write) => !write.isDiscarded);
  const facts = writes.length > 0 ? getPhoneFacts(phone.session) : [];
  const hiddenWrites = writes.filter((write) => !isVisible(write, facts));
  expect({ hiddenWrites }).toEqual({ hiddenWrites: [] });
}

export function getSendableItems({ database }: Session) {
  return getUnsentItems(database).filter(
    ({ id, status }) =>
      status === "pending" && getPrerequisiteItems(database, id).length === 0,
  );
}

/** Every remaining item has failed, or waits for one that has. */
export function expectOutboxSettled({ session }: SimulatedPhone) {
  const stalledItems = getSendableItems(session);
  expect({ stalledItems }).toEqual({ stalledItems: [] });
}

/** Each write is on the server once, still in the outbox, discarded, or superseded by another phone's write. */
export function expectNoLostWrite(phones: SimulatedPhone[]) {
  const facts = getAllServerFacts(phones);
  const writes = phones.flatMap((phone) => [...phone.writes.values()]);
  const unsentWrites = phones.flatMap(getUnsentWrites);
  const settledSubjects = writes
    .filter(
      (write) =>
        isApplied(write, facts) ||
        unsentWrites.includes(write) ||
        write.isDiscarded,
    )
    .map(({ subject }) => subject);
  const lostWrites = writes
    .filter(({ subject }) => !settledSubjects.includes(subject))
    .map((write) => ({
      ...write,
      serverFacts: getSubjectFacts(facts, write.subject),
    }));
  expect({ lostWrites }).toEqual({ lostWrites: [] });
}

/** A phone drops its buffered fixes when the hunt ends, or when its user stops taking part. */
function canDropFixes(userId: string, phones: SimulatedPhone[]) {
  return [
    getSubject(getHuntStateFact({ id: SHARED_HUNT_ID, state: "ended" })),
    getInvitationKey({ huntDayId: SHARED_HUNT_ID, userId }),
  ].some((subject) => phones.some(({ writes }) => writes.has(subject)));
}

export function expectNoLostFix(server: FakeServer, phones: SimulatedPhone[]) {
  const lostFixKeys = phones
    .filter(({ user }) => !canDropFixes(user.id, phones))
    .flatMap(({ user, fixTimestamps }) =>
      [...fixTimestamps].map(
        (recordedAt) => `${SHARED_HUNT_ID}:${user.id}:${recordedAt}`,
      ),
    )
    .filter((fixKey) => !server.getTable("positionFixes").has(fixKey));
  expect({ lostFixKeys }).toEqual({ lostFixKeys: [] });
}

export function expectPhotosUploaded(server: FakeServer) {
  const missingMediaKeys = [
    ...[...server.getTable("posts").values()].flatMap((row) => row.mediaKeys),
    ...[...server.getTable("observations").values()].map((row) => row.mediaKey),
  ].filter((mediaKey) => !server.getTable("media").has(mediaKey));
  expect({ missingMediaKeys }).toEqual({ missingMediaKeys: [] });
}

export function expectAgreementWithServer({
  session,
  server,
  user,
}: SimulatedPhone) {
  expect(getPhoneFacts(session)).toEqual(getServerFacts(server, user.id));
}

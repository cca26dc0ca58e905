import initSqlJs from "sql.js/dist/sql-wasm.js";

import { MINUTE_MS, SECOND_MS } from "@/lib/time";
import { getNewestBufferedFixes } from "@/services/database/queries/positions";
import { discardOutboxItem } from "@/services/sync/discardOutboxItem";
import { createFakeServer } from "@/test/fakeServer/createFakeServer";
import type { FakeServer } from "@/test/fakeServer/fakeServer";
import { getUserSummary } from "@/test/fakeServer/routes/accounts";
import {
  addGroupMember,
  createGroup,
  requestMembership,
} from "@/test/support/api/groups";
import { createLiveHunt } from "@/test/support/api/hunts";
import { saveStandPlan } from "@/test/support/api/roster";
import { createFeature, shareTerritory } from "@/test/support/api/territories";
import type { ApiUser } from "@/test/support/apiUsers";
import { advanceTime, createServerUser } from "@/test/support/phone";

import { getFailedItems, runScreenPulls } from "./actions/sync";
import { installProcessTimers } from "./appProcess";
import { getSubject, INITIAL_VALUE, SHARED_HUNT_ID } from "./facts";
import { RELIABLE_EXCHANGE } from "./faultyTransport";
import * as invariants from "./invariants";
import { ACTIONS, type Scenario, type Step, USER_NAMES } from "./scenario";
import { SimulatedPhone } from "./simulatedPhone";

const START_TIME = new Date("2026-09-13T06:00:00Z");
// The longest backoff, and the timeout of a request in flight.
const RECOVERY_TIMEOUT_MS = 11 * MINUTE_MS;
// Longer than any request.
const POLL_INTERVAL_MS = 20 * SECOND_MS;

/** Creates a post, a territory, a group and a live hunt to which every user can write. */
async function createSharedRows([owner, ...otherUsers]: ApiUser[]) {
  await owner.api.post("/posts", {
    id: "post",
    text: "post=0",
    audience: "public",
  });
  await owner.api.post("/territories", {
    id: "territory",
    name: "territory=0",
  });
  await createFeature(owner, "territory", { id: "feature", name: "feature=0" });
  for (const { id: userId } of otherUsers) {
    await shareTerritory(owner, "territory", { userId }, "editor");
  }
  await createLiveHunt(owner, otherUsers, {
    id: SHARED_HUNT_ID,
    title: "hunt=0",
  });
  await saveStandPlan(
    owner,
    SHARED_HUNT_ID,
    { id: "drive", name: "La Combe" },
    [owner, ...otherUsers].map(({ id }, index) => ({
      personId: id,
      stand: { id: `stand${index}`, name: "", standNumber: index + 1 },
    })),
  );
  await createGroup(owner, { id: "group", name: "group=0" });
  await addGroupMember(owner, "group", otherUsers[0]);
  await requestMembership(otherUsers[1], "group");
}

async function refreshScreens(phone: SimulatedPhone) {
  const { session } = phone;
  void phone.runInApp(() =>
    session.pulls.runWatchedPulls().then(() => runScreenPulls(session)),
  );
  await advanceTime(SECOND_MS);
}

async function createPhones(server: FakeServer) {
  const { Database } = await initSqlJs();
  const users = await Promise.all(
    USER_NAMES.map((name) => createServerUser(server, name)),
  );
  await createSharedRows(users);
  const phones = users.map((user) => {
    const database = new Database().run(
      "pragma locking_mode = exclusive; pragma journal_mode = memory",
    );
    return new SimulatedPhone(server, user, database);
  });
  for (const phone of phones) {
    await phone.restartApp();
    await phone.signIn();
    void phone.runInApp(() => runScreenPulls(phone.session));
  }
  await advanceTime(SECOND_MS);
  return phones;
}

async function signInIfExpired(phone: SimulatedPhone) {
  if (!phone.session) {
    await phone.signIn();
  }
}

async function runStep(
  phones: SimulatedPhone[],
  step: Step,
  stepIndex: number,
) {
  const phone = phones[step.phoneIndex];
  const pickOne = <Candidate>(candidates: readonly Candidate[]) =>
    candidates[step.choiceIndex % candidates.length];
  const otherPhone = pickOne(phones.filter((candidate) => candidate !== phone));
  await signInIfExpired(phone);
  invariants.expectUnsentWritesVisible(phone);

  const writes = await phone.runInApp(() =>
    ACTIONS[step.actionName]({
      phone,
      session: phone.session,
      otherUser: getUserSummary(phone.server, otherPhone.user.id),
      pickOne,
      createFact: (subjectPrefix) =>
        `${subjectPrefix}${stepIndex}=${INITIAL_VALUE}`,
      changeFact: (fact) => `${getSubject(fact)}=edit${stepIndex}`,
    }),
  );
  (writes || []).forEach((write) => phone.writes.set(write.subject, write));
  await advanceTime(step.delayMs);
}

async function waitForOutboxes(phones: SimulatedPhone[]) {
  const deadlineMs = jest.now() + RECOVERY_TIMEOUT_MS;
  const hasSendableItems = ({ session }: SimulatedPhone) =>
    session &&
    [
      ...invariants.getSendableItems(session),
      ...getNewestBufferedFixes(session.database, SHARED_HUNT_ID, 1),
    ].length > 0;
  do {
    await advanceTime(POLL_INTERVAL_MS);
  } while (phones.some(hasSendableItems) && jest.now() < deadlineMs);
}

/** Ends the faults and lets the outboxes drain. A user only signs in again. */
async function restoreNetwork(phones: SimulatedPhone[]) {
  for (const phone of phones) {
    phone.exchanges = [RELIABLE_EXCHANGE];
    phone.runInApp(() => phone.adapters.deviceMonitor.setConnected(true));
  }
  await waitForOutboxes(phones);
  for (const phone of phones) {
    // An idle phone learns from its next request that its sign-in has expired.
    void phone.runInApp(() =>
      phone.session?.api.get("/me").catch(() => undefined),
    );
    await advanceTime(SECOND_MS);
    await signInIfExpired(phone);
  }
  await advanceTime(SECOND_MS);
  phones.forEach((phone) => phone.deliverLateRequests());
  await advanceTime(SECOND_MS);
}

async function discardFailedItems(phone: SimulatedPhone) {
  const [item] = getFailedItems(phone.session);
  if (item) {
    phone.runInApp(() => discardOutboxItem(phone.session, item.id));
    await advanceTime(SECOND_MS);
    await discardFailedItems(phone);
  }
}

/** Throws if `scenario` violates an invariant. */
export async function runScenario({ exchanges, steps }: Scenario) {
  installProcessTimers(START_TIME);
  const server = createFakeServer();
  server.getTimestamp = () => new Date(jest.now()).toISOString();
  const phones = await createPhones(server);

  try {
    phones.forEach((phone) => (phone.exchanges = exchanges));
    for (const [stepIndex, step] of steps.entries()) {
      await runStep(phones, step, stepIndex);
    }

    await restoreNetwork(phones);
    phones.forEach(invariants.expectOutboxSettled);
    phones.forEach(invariants.expectUnsentWritesVisible);
    invariants.expectNoLostWrite(phones);
    invariants.expectNoLostFix(server, phones);
    invariants.expectPhotosUploaded(server);

    for (const phone of phones) {
      await discardFailedItems(phone);
    }
    for (const phone of phones) {
      await refreshScreens(phone);
      invariants.expectAgreementWithServer(phone);
      expect(phone.adapters.crashReporter.errors).toEqual([]);
    }
  } finally {
    await advanceTime();
    phones.forEach((phone) => phone.releaseResources());
  }
}

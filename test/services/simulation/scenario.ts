import fc from "fast-check";

import { MINUTE_MS, SECOND_MS } from "@/lib/time";

import type { Action } from "./actions/action";
import * as faultActions from "./actions/faults";
import * as friendAndGroupActions from "./actions/friendsAndGroups";
import * as huntActions from "./actions/hunts";
import * as liveActions from "./actions/live";
import * as postActions from "./actions/posts";
import { SYNC_ACTIONS } from "./actions/sync";
import * as territoryActions from "./actions/territories";
import type { Exchange } from "./faultyTransport";

export const USER_NAMES = ["Anne", "Bruno", "Claire"];
const MAX_STEP_COUNT = 40;
const FEATURE_ACTIONS = [
  postActions,
  territoryActions,
  friendAndGroupActions,
  huntActions,
  liveActions,
  { ...huntActions, ...liveActions },
];
const WRITE_ACTIONS = Object.assign({}, ...FEATURE_ACTIONS);

export const ACTIONS: Record<string, Action> = {
  ...WRITE_ACTIONS,
  ...SYNC_ACTIONS,
  ...faultActions,
};

export interface Step {
  phoneIndex: number;
  actionName: string;
  /** Designates the row, the user or the option that the action uses. */
  choiceIndex: number;
  delayMs: number;
}

export interface Scenario {
  exchanges: Exchange[];
  steps: Step[];
}

const latencyArbitrary = fc.constantFrom(1, 300, 2 * SECOND_MS, 7 * SECOND_MS);

const exchangeArbitrary: fc.Arbitrary<Exchange> = fc.record(
  {
    outcome: fc.oneof(
      { weight: 2, arbitrary: fc.constant("delivered") },
      {
        weight: 1,
        arbitrary: fc.constantFrom(
          "requestLost",
          "requestLate",
          "responseLost",
          "serverError",
          "writeRefused",
        ),
      },
    ),
    requestDelayMs: latencyArbitrary,
    responseDelayMs: latencyArbitrary,
  },
  { noNullPrototype: true },
);

function createStepsArbitrary(writeActions: object): fc.Arbitrary<Step[]> {
  const pickName = (actions: object) =>
    fc.constantFrom(...Object.keys(actions));
  const stepArbitrary = fc.record(
    {
      // One busy phone makes long chains of writes to one entity likely.
      phoneIndex: fc.oneof(
        fc.constant(0),
        fc.nat(USER_NAMES.length - 1),
        fc.nat(USER_NAMES.length - 1),
      ),
      actionName: fc.oneof(
        { weight: 6, arbitrary: pickName(writeActions) },
        { weight: 3, arbitrary: pickName(faultActions) },
        { weight: 1, arbitrary: pickName(SYNC_ACTIONS) },
      ),
      choiceIndex: fc.nat(59),
      delayMs: fc.constantFrom(0, 100, SECOND_MS, 4 * SECOND_MS, MINUTE_MS / 2),
    },
    { noNullPrototype: true },
  );
  return fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: "max" });
}

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record(
  {
    exchanges: fc.array(exchangeArbitrary, { minLength: 1, maxLength: 11 }),
    // A scenario that keeps to one feature makes conflicts likely.
    steps: fc.oneof(
      ...[WRITE_ACTIONS, ...FEATURE_ACTIONS].map(createStepsArbitrary),
    ),
  },
  { noNullPrototype: true },
);

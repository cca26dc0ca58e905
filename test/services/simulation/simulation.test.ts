import fc from "fast-check";

import { SECOND_MS } from "@/lib/time";

import { runScenario } from "./runScenario";
import { scenarioArbitrary } from "./scenario";

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 8);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = (600 + 5 * RUN_COUNT) * SECOND_MS;

test(
  "under faults, each write is stored once or shown as failed, and the phones agree with the server",
  () =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
      numRuns: RUN_COUNT,
      seed: SEED,
    }),
  TIMEOUT_MS,
);

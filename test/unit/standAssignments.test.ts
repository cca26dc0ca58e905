import fc from "fast-check";

import { isNearArea } from "@/lib/geometry/proximity";
import {
  assignStand,
  buildAssignment,
  drawStands,
  type StandAssignment,
} from "@/lib/standAssignments";
import { SQUARE } from "@/test/support/api/territories";

const MAX_ITEM_COUNT = 30;
const PROPERTY_OPTIONS = { seed: 1 };

function buildStand(standNumber: number) {
  return { standId: `stand-${standNumber}`, standNumber, standName: "" };
}

function getStandNumbers(assignments: StandAssignment[]) {
  return Object.fromEntries(
    assignments.map(({ personId, standNumber }) => [personId, standNumber]),
  );
}

const uniqueNumbers = fc.uniqueArray(
  fc.integer({ min: 1, max: MAX_ITEM_COUNT }),
  { maxLength: MAX_ITEM_COUNT, size: "max" },
);
const standLists = uniqueNumbers.map((numbers) => numbers.map(buildStand));
const personIdLists = uniqueNumbers.map((numbers) =>
  numbers.map((number) => `person-${number}`),
);
/** Its people and stands may or may not take part in the draw. */
const plans = fc
  .tuple(standLists, personIdLists, fc.nat(MAX_ITEM_COUNT))
  .map(([stands, personIds, manualCount]) =>
    stands
      .slice(0, personIds.length)
      .map((stand, index) =>
        buildAssignment(stand, personIds[index], index < manualCount / 2),
      ),
  );
const draws = fc
  .tuple(
    plans,
    standLists,
    personIdLists,
    fc.infiniteStream(fc.double({ min: 0, max: 1, noNaN: true })),
  )
  .map(([plan, stands, shooterIds, randomNumbers]) => ({
    plan,
    stands,
    shooterIds,
    result: drawStands(
      plan,
      stands,
      shooterIds,
      () => randomNumbers.next().value,
    ),
  }));

test.each(["standId", "personId"])("drawStands never repeats a %s", (key) => {
  fc.assert(
    fc.property(
      draws,
      ({ result }) =>
        new Set(result.map((row) => row[key])).size === result.length,
    ),
    PROPERTY_OPTIONS,
  );
});

test("drawStands keeps the manual assignments", () => {
  fc.assert(
    fc.property(draws, ({ plan, result }) => {
      expect(result.filter(({ isManual }) => isManual)).toEqual(
        plan.filter(({ isManual }) => isManual),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test("drawStands leaves a shooter unassigned only when no stand is free", () => {
  fc.assert(
    fc.property(
      draws,
      ({ stands, shooterIds, result }) =>
        shooterIds.every((id) => result.some((row) => row.personId === id)) ||
        stands.every(({ standId }) =>
          result.some((row) => row.standId === standId),
        ),
    ),
    PROPERTY_OPTIONS,
  );
});

test("drawStands can give any stand to any shooter", () => {
  const results = Array.from({ length: 500 }, () =>
    drawStands([], [1, 2].map(buildStand), ["anne", "luc", "paul"]),
  );

  expect(
    new Set(results.flat().map((row) => `${row.personId}:${row.standId}`)).size,
  ).toBe(6);
});

test.each([
  {
    action: "swaps two people",
    personId: "anne",
    standNumber: 2,
    expected: { anne: 2, luc: 1 },
  },
  {
    action: "moves a person",
    personId: "anne",
    standNumber: 3,
    expected: { anne: 3, luc: 2 },
  },
  {
    action: "replaces a person",
    personId: "paul",
    standNumber: 2,
    expected: { anne: 1, paul: 2 },
  },
  {
    action: "keeps a person",
    personId: "anne",
    standNumber: 1,
    expected: { anne: 1, luc: 2 },
  },
])("assignStand $action", ({ personId, standNumber, expected }) => {
  const plan = [
    buildAssignment(buildStand(1), "anne", false),
    buildAssignment(buildStand(2), "luc", false),
  ];

  expect(
    getStandNumbers(assignStand(plan, buildStand(standNumber), personId)),
  ).toEqual(expected);
});

test.each([
  { distanceM: 0, lat: 46.005, expected: true },
  { distanceM: 89, lat: 46.0108, expected: true },
  { distanceM: 111, lat: 46.011, expected: false },
])(
  "isNearArea within 100 m returns $expected at $distanceM m",
  ({ lat, expected }) => {
    expect(isNearArea({ lat, lon: 5.005 }, SQUARE, 100)).toBe(expected);
  },
);

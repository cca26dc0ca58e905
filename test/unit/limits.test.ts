/** Each limit that needs no database, at its value and just above. geometry.test.ts has vertices, and fileErrors.test.ts oversized files. */
import { zipSync } from "fflate";
import * as v from "valibot";

import { getBoundsAreaHectares } from "@/lib/geometry/bounds";
import { parseMapFile } from "@/lib/mapFiles/parseMapFile";
import { isWithinOfflineLimit } from "@/lib/maps/offlineRegions";
import { flagFormSchema } from "@/lib/validation/flags";
import { groupFormSchema } from "@/lib/validation/groups";
import { huntDayFormSchema } from "@/lib/validation/hunts";
import { messageFormSchema } from "@/lib/validation/live";
import { observationFormSchema } from "@/lib/validation/observation";
import { commentFormSchema, postFormSchema } from "@/lib/validation/posts";
import { profileFormSchema } from "@/lib/validation/profile";
import { reportFormSchema } from "@/lib/validation/reports";
import { briefingFormSchema, guestFormSchema } from "@/lib/validation/rosters";
import {
  featureFormSchema,
  territoryFormSchema,
} from "@/lib/validation/territories";
import { translateErrorCode } from "@/locales";
import { encodeText } from "@/test/support/mapFiles";

// One code point, two UTF-16 code units.
const EMOJI = "🐗";
const MAX_MAP_FILE_BYTE_COUNT = 20 * 1024 * 1024;
const KML =
  "<kml><Placemark><Point><coordinates>5,46</coordinates></Point></Placemark></kml>";

function getIssueMessages(schema: v.GenericSchema, value: unknown) {
  return v.safeParse(schema, value).issues?.map(({ message }) => message) ?? [];
}

function removeSpaces(text: string) {
  return text.replace(/\s/g, "");
}

describe.each<[string, number, v.GenericSchema]>([
  ["a display name", 40, profileFormSchema.entries.displayName],
  ["a group's name", 60, groupFormSchema.entries.name],
  ["a group's description", 500, groupFormSchema.entries.description],
  ["a post", 2000, postFormSchema.entries.text],
  ["a comment", 500, commentFormSchema.entries.text],
  ["a flag's note", 500, flagFormSchema.entries.note],
  ["a territory's name", 80, territoryFormSchema.entries.name],
  ["a feature's name", 80, featureFormSchema.entries.name],
  ["a feature's notes", 1000, featureFormSchema.entries.notes],
  ["a hunt day's title", 80, huntDayFormSchema.entries.title],
  ["a hunt day's notes", 2000, huntDayFormSchema.entries.notes],
  ["a message", 500, messageFormSchema.entries.text],
  ["a report's species", 40, reportFormSchema.entries.species],
  ["a report's note", 500, reportFormSchema.entries.note],
  ["an observation", 1000, observationFormSchema.entries.description],
  ["a guest's name", 40, guestFormSchema.entries.name],
  ["a meeting point", 120, briefingFormSchema.entries.meetingPoint],
  ["a briefing", 4000, briefingFormSchema.entries.instructions],
  ["a horn code", 1000, briefingFormSchema.entries.hornCode],
])("%s of at most %i code points", (_fieldName, maxLength, schema) => {
  test("is accepted at the limit", () => {
    expect(getIssueMessages(schema, EMOJI.repeat(maxLength))).toEqual([]);
  });

  test("is refused above it, with a message that names it", () => {
    const [message] = getIssueMessages(schema, EMOJI.repeat(maxLength + 1));

    expect(removeSpaces(message)).toContain(String(maxLength));
  });
});

test.each([
  [4, true],
  [5, false],
])("a post with %i photos: isValid=%s", (photoCount, expectedIsValid) => {
  const mediaKeys = Array(photoCount).fill("key");

  expect(v.is(postFormSchema.entries.mediaKeys, mediaKeys)).toBe(
    expectedIsValid,
  );
});

test.each([
  [0, false],
  [1, true],
  [50, true],
  [51, false],
])("a report of %i animals: isValid=%s", (animalCount, expectedIsValid) => {
  expect(v.is(reportFormSchema.entries.count, animalCount)).toBe(
    expectedIsValid,
  );
});

test.each([
  [49_999, true],
  [50_001, false],
])(
  "an offline map of %i ha: isAllowed=%s",
  (areaHectares, expectedIsAllowed) => {
    const bounds = { west: 0, east: 1, south: 46, north: 46.2 };
    const east = areaHectares / getBoundsAreaHectares(bounds);

    expect(isWithinOfflineLimit({ ...bounds, east })).toBe(expectedIsAllowed);
  },
);

test.each([
  { fileName: "map.kml", packBytes: (bytes: Uint8Array) => bytes },
  {
    fileName: "map.kmz",
    packBytes: (bytes: Uint8Array) =>
      zipSync({ "doc.kml": bytes }, { level: 1 }),
  },
])("$fileName is read with 20 MB of KML", ({ fileName, packBytes }) => {
  const bytes = packBytes(encodeText(KML.padEnd(MAX_MAP_FILE_BYTE_COUNT)));

  expect(parseMapFile(fileName, bytes).features).toHaveLength(1);
});

test.each([
  ["image_too_large", "10Mo"],
  ["image_too_large", "25"],
  ["payload_too_large", "2Mo"],
  ["too_many_vertices", "10000"],
  ["too_many_features", "5000"],
  ["offline_area_too_large", "50000"],
  ["too_many_participants", "200"],
])("the message of %s names its limit of %s", (errorCode, expectedLimit) => {
  expect(removeSpaces(translateErrorCode(errorCode))).toContain(expectedLimit);
});

import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import * as english from "@/locales/en";
import * as french from "@/locales/fr";

const SERVER_DIRECTORY = "server/layon";
const ERROR_CODE_PATTERNS = [
  // The first argument of an ApiError.
  /(?:Error|__init__)\(\s*"([a-z0-9_]+)"/g,
  // The entries of HTTP_ERROR_CODES, then its default.
  /HTTPStatus\.\w+: "([a-z_]+)"/g,
  /HTTP_ERROR_CODES\.get\(\w+, "([a-z_]+)"/g,
];

function readServerErrorCodes() {
  const source = readdirSync(SERVER_DIRECTORY, {
    recursive: true,
    encoding: "utf8",
  })
    .filter((path) => path.endsWith(".py"))
    .map((path) => readFileSync(join(SERVER_DIRECTORY, path), "utf8"))
    .join("\n");
  return ERROR_CODE_PATTERNS.flatMap((pattern) =>
    [...source.matchAll(pattern)].map(([, code]) => code),
  );
}

const SERVER_ERROR_CODES = [...new Set(readServerErrorCodes())];

test("the patterns match each way in which the server declares a code", () => {
  expect(SERVER_ERROR_CODES).toEqual(
    expect.arrayContaining([
      "id_conflict",
      "outside_start_window",
      "group_member_not_found",
      "payload_too_large",
      "bad_request",
    ]),
  );
});

test.each([
  { language: "French", translations: french },
  { language: "English", translations: english },
])(
  "every server error code has exactly one $language message",
  ({ translations }) => {
    const countMessages = (code: string) =>
      Object.values(translations).filter(
        (feature) => "errors" in feature && feature.errors[code],
      ).length;

    expect(
      SERVER_ERROR_CODES.filter((code) => countMessages(code) !== 1),
    ).toEqual([]);
  },
);

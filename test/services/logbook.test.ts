import Papa from "papaparse";

import { getOutings } from "@/services/database/queries/logbook";
import {
  exportLogbook,
  exportRegister,
} from "@/services/operations/huntExports";
import { createLiveHunt, endHunt } from "@/test/support/api/hunts";
import { createReport } from "@/test/support/api/live";
import { createPhone, createServerUser } from "@/test/support/phone";

/** Signs in on a new phone as a user who has one report in each of `huntCount` ended hunts. */
async function signInAfterHunts({
  huntCount = 1,
  huntOverrides = {},
  reportOverrides = {},
} = {}) {
  const phone = createPhone();
  const user = await createServerUser(phone.server);
  for (let index = 0; index < huntCount; index += 1) {
    const { id } = await createLiveHunt(user, [], huntOverrides);
    await createReport(user, id, reportOverrides);
    await endHunt(user, id);
  }
  await phone.signIn(user);
  return { phone, outings: getOutings(phone.session.database, Date.now()) };
}

async function exportCsv(options) {
  const { phone, outings } = await signInAfterHunts(options);
  await exportLogbook(phone.session, 2026, outings, "fr");
  return phone.adapters.shareSheet.sharedFiles[0].content as string;
}

function parseFirstRow(csv: string) {
  return Papa.parse(csv, { delimiter: ";", header: true }).data[0];
}

describe("outings", () => {
  test("a new phone stores the reports of every outing after sign-in", async () => {
    const { outings } = await signInAfterHunts({ huntCount: 25 });

    expect(outings.flatMap(({ reports }) => reports)).toHaveLength(25);
  });

  test("an unchanged outing is not fetched again", async () => {
    const { phone, outings } = await signInAfterHunts();

    await phone.restartApp();

    expect(
      phone.getRequests("GET", `/hunt-days/${outings[0].huntDay.id}/history`),
    ).toHaveLength(1);
  });

  test("a report on behalf of a guest is not in its author's logbook", async () => {
    const { outings } = await signInAfterHunts({
      reportOverrides: { guestName: "René Faure" },
    });

    expect(outings[0].reports).toEqual([]);
  });
});

describe("exports", () => {
  test("the French CSV starts with a byte order mark and is delimited by semicolons", async () => {
    expect(await exportCsv({})).toMatch(
      /^\ufeffDate;Chasse;Territoire;Espèce;/,
    );
  });

  test("the French CSV has decimal commas", async () => {
    const csv = await exportCsv({ reportOverrides: { weightKg: 42.5 } });

    expect(parseFirstRow(csv)).toMatchObject({ "Poids (kg)": "42,5" });
  });

  test.each(["=1+1", "+33", "-2", "@A1", '=A1\n";B1'])(
    "the CSV keeps %j as text",
    async (text) => {
      const csv = await exportCsv({
        huntOverrides: { title: text },
        reportOverrides: { note: text },
      });

      expect(parseFirstRow(csv)).toMatchObject({
        Chasse: `'${text}`,
        Note: `'${text}`,
      });
    },
  );

  test("the register keeps markup in names as text", async () => {
    const markup = "=<b>A&B</b>";
    const { phone, outings } = await signInAfterHunts({
      huntOverrides: { title: markup },
      reportOverrides: {
        species: "other",
        speciesName: markup,
        guestName: markup,
        tagNumber: markup,
        note: markup,
      },
    });

    await exportRegister(phone.session, outings[0].huntDay, "fr");

    const [{ content: html }] = phone.adapters.shareSheet.sharedFiles;
    expect(html).toContain("=&#60;b&#62;A&#38;B");
    expect(html).not.toContain("<b>");
  });
});

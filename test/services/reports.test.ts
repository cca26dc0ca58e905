import Papa from "papaparse";

import { convertReportToFormValues } from "@/lib/validation/reports";
import { getReports } from "@/services/database/queries/animalReports";
import { getChatEntries } from "@/services/database/queries/chatEntries";
import { getOutings } from "@/services/database/queries/logbook";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import {
  exportLogbook,
  exportRegister,
} from "@/services/operations/huntExports";
import {
  correctReport,
  deleteReport,
  reportAnimal,
  setSearchOutcome,
} from "@/services/operations/reports";
import { discardOutboxItem } from "@/services/sync/discardOutboxItem";
import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import { createLiveHunt, endHunt } from "@/test/support/api/hunts";
import {
  createMessage,
  createReport,
  fetchHistory,
  updateReport,
} from "@/test/support/api/live";
import { createSharingPhone } from "@/test/support/liveHunt";
import {
  advanceTime,
  createPhone,
  createServerUser,
  type Phone,
} from "@/test/support/phone";

async function createPhoneWithReport() {
  const context = await createSharingPhone();
  const { phone, huntDayId } = context;
  const { data: serverReport } = await createReport(phone.user, huntDayId);
  await advanceTime();
  const getReport = () => getReports(phone.session.database, huntDayId)[0];
  return { ...context, serverReport, getReport };
}

function correctFields({ session }: Phone, report, changes) {
  correctReport(session, report, {
    ...convertReportToFormValues(report, "fr"),
    ...changes,
  });
}

function refuseReportWrites(phone: Phone) {
  phone.transport.interceptor = (request, forwardRequest) =>
    request.path.startsWith("/reports")
      ? createErrorResponse(422, "hunter_not_in_hunt")
      : forwardRequest();
}

async function createPhoneWithRefusedReport() {
  const { phone, organiser, huntDayId } = await createSharingPhone();
  refuseReportWrites(phone);
  reportAnimal(
    phone.session,
    huntDayId,
    { kind: "shot", species: "wild_boar", count: 1, note: "" },
    { lat: 46.7, lon: 5.6 },
  );
  await advanceTime();
  phone.transport.interceptor = (_request, forwardRequest) => forwardRequest();
  const [report] = getReports(phone.session.database, huntDayId);
  return { phone, organiser, report };
}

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

describe("corrections", () => {
  test("a report created, found and corrected offline reaches the server once", async () => {
    const { phone, organiser, huntDayId } = await createSharingPhone();
    await phone.setConnected(false);
    reportAnimal(
      phone.session,
      huntDayId,
      { kind: "wounded", species: "wild_boar", count: 1, note: "" },
      { lat: 46.7, lon: 5.6 },
    );
    const [report] = getReports(phone.session.database, huntDayId);
    setSearchOutcome(phone.session, report, "found");
    correctFields(phone, report, { weight: "42,5" });

    await phone.restartApp();
    await phone.setConnected(true);

    expect((await fetchHistory(organiser, huntDayId)).reports).toMatchObject([
      { searchOutcome: "found", weightKg: 42.5 },
    ]);
  });

  test("a typed species is stored as other with its name", async () => {
    const { phone, getReport } = await createPhoneWithReport();

    correctFields(phone, getReport(), { species: "Vanneau" });

    expect(getReport()).toMatchObject({
      species: "other",
      speciesName: "Vanneau",
    });
  });

  test("a socket event does not overwrite an unsent correction", async () => {
    const { phone, organiser, serverReport, getReport } =
      await createPhoneWithReport();
    refuseReportWrites(phone);
    correctFields(phone, getReport(), { count: 2 });

    await updateReport(organiser, serverReport, { count: 5 });
    await advanceTime();

    expect(getReport().count).toBe(2);
  });

  test.each([
    [
      "correction",
      (phone, report) => correctFields(phone, report, { count: 2 }),
    ],
    ["deletion", (phone, report) => deleteReport(phone.session, report)],
  ])(
    "discarding a refused %s restores the server's report",
    async (_name, changeReport) => {
      const { phone, getReport } = await createPhoneWithReport();
      refuseReportWrites(phone);
      changeReport(phone, getReport());
      await advanceTime();

      discardOutboxItem(
        phone.session,
        getUnsentItems(phone.session.database)[0].id,
      );
      await advanceTime();

      expect(getReport().count).toBe(1);
    },
  );

  test("correcting a refused report sends it again", async () => {
    const { phone, organiser, report } = await createPhoneWithRefusedReport();

    correctFields(phone, report, { count: 2 });
    await advanceTime();

    const { reports } = await fetchHistory(organiser, report.huntDayId);
    expect(reports).toMatchObject([{ count: 2 }]);
  });

  test("deleting a refused report empties the outbox", async () => {
    const { phone, report } = await createPhoneWithRefusedReport();

    deleteReport(phone.session, report);

    expect(getUnsentItems(phone.session.database)).toEqual([]);
  });

  test("the organiser's deletion removes the report from its author's phone", async () => {
    const { organiser, serverReport, getReport } =
      await createPhoneWithReport();

    await organiser.api.delete(`/reports/${serverReport.id}`);
    await advanceTime();

    expect(getReport()).toBeUndefined();
  });

  test("a corrected report keeps its index in the chat", async () => {
    const { phone, organiser, huntDayId, serverReport } =
      await createPhoneWithReport();
    await createMessage(organiser, huntDayId);

    await updateReport(organiser, serverReport, { count: 2 });
    await advanceTime();

    expect(getChatEntries(phone.session.database, huntDayId)).toMatchObject([
      { type: "report", count: 2 },
      { type: "message" },
    ]);
  });
});

describe("logbook", () => {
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

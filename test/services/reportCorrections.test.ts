import { convertReportToFormValues } from "@/lib/validation/reports";
import { getReports } from "@/services/database/queries/animalReports";
import { getChatEntries } from "@/services/database/queries/chatEntries";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import {
  correctReport,
  deleteReport,
  reportAnimal,
  setSearchOutcome,
} from "@/services/operations/reports";
import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import {
  createMessage,
  createReport,
  fetchHistory,
  updateReport,
} from "@/test/support/api/live";
import { createSharingPhone } from "@/test/support/liveHunt";
import { discardFirstItem } from "@/test/support/outbox";
import { advanceTime, type Phone } from "@/test/support/phone";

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
  phone.transport.interceptor = null;
  const [report] = getReports(phone.session.database, huntDayId);
  return { phone, organiser, report };
}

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
  ["correction", (phone, report) => correctFields(phone, report, { count: 2 })],
  ["deletion", (phone, report) => deleteReport(phone.session, report)],
])(
  "discarding a refused %s restores the server's report",
  async (_name, changeReport) => {
    const { phone, getReport } = await createPhoneWithReport();
    refuseReportWrites(phone);
    changeReport(phone, getReport());
    await advanceTime();

    discardFirstItem(phone.session);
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
  const { organiser, serverReport, getReport } = await createPhoneWithReport();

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

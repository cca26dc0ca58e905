import { randomUUID } from "node:crypto";

import { createLiveHunt } from "@/test/support/api/hunts";
import {
  createReport,
  fetchHistory,
  updateReport,
} from "@/test/support/api/live";

import { BACKENDS } from "./support/backends";

describe.each(BACKENDS)("$name", ({ createUser }) => {
  let user;
  let report;

  beforeEach(async () => {
    user = await createUser();
    const { id } = await createLiveHunt(user);
    report = (await createReport(user, id, { kind: "wounded" })).data;
  });

  test("a correction increments revision and keeps creationRevision", async () => {
    const { data } = await updateReport(user, report, {
      guestName: "René Faure",
    });

    expect(data).toMatchObject({
      hunter: null,
      revision: report.revision + 1,
      creationRevision: report.revision,
    });
  });

  test("a search outcome is returned with its report", async () => {
    const { data } = await user.api.put(
      `/reports/${report.id}/search-outcome`,
      { writeId: randomUUID(), searchOutcome: "found" },
    );

    expect(data).toMatchObject({ id: report.id, searchOutcome: "found" });
  });

  test("the history returns a deleted report as a tombstone", async () => {
    await user.api.delete(`/reports/${report.id}`);

    const { reports } = await fetchHistory(
      user,
      report.huntDayId,
      report.revision,
    );
    expect(reports).toMatchObject([{ id: report.id, isDeleted: true }]);
  });
});

import { getLocalDate } from "@/lib/calendar";
import { createFileName } from "@/lib/fileNames";
import { formatSeason } from "@/lib/reports/seasons";
import type { Locale } from "@/lib/time";
import { i18next } from "@/locales";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { getHuntRegister } from "@/services/database/queries/huntRegister";
import type { Outing } from "@/services/database/queries/logbook";
import { createLogbookCsv } from "@/services/exports/logbookCsv";
import { renderRegister } from "@/services/exports/register/renderRegister";
import type { Session } from "@/services/session";

export async function exportRegister(
  { database, adapters, clock }: Session,
  huntDay: HuntDayView,
  locale: Locale,
): Promise<void> {
  const html = renderRegister(
    getHuntRegister(database, huntDay),
    clock.getTimeMs(),
    locale,
  );
  const title = `${i18next.t("register.action")} ${getLocalDate(huntDay.startsAt, huntDay.timeZone)} ${huntDay.title}`;
  await adapters.shareSheet.shareFile(
    await adapters.pdfPrinter.createPdfFile(title, html),
  );
}

export function exportLogbook(
  { adapters }: Session,
  seasonYear: number,
  outings: Outing[],
  locale: Locale,
): Promise<void> {
  return adapters.shareSheet.shareFile({
    fileName: createFileName(
      `${i18next.t("logbook.title")} ${formatSeason(seasonYear)}`,
      "csv",
    ),
    mimeType: "text/csv",
    content: createLogbookCsv(outings, locale),
  });
}

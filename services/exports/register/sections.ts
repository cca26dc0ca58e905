import { capitalizeText, formatTime, joinDetails } from "@/lib/formatting";
import {
  formatAnimalDetails,
  formatHunterName,
  formatOutcomeLabel,
  formatReportTime,
} from "@/lib/reports/formatting";
import { getSpeciesTotals, OUTCOMES } from "@/lib/reports/totals";
import { formatAnimalCount } from "@/lib/species";
import type { Locale } from "@/lib/time";
import { i18next } from "@/locales";
import type { HuntRegister } from "@/services/database/queries/huntRegister";

import { renderTableSection } from "./html";

const PLURAL_COUNT = 2;

export function renderBag({ reports }: HuntRegister): string {
  return renderTableSection(
    i18next.t("summary.title"),
    [
      { label: i18next.t("summary.columns.species"), widthPercent: 44 },
      ...OUTCOMES.map((outcome) => ({
        label: capitalizeText(formatOutcomeLabel(outcome, PLURAL_COUNT)),
        widthPercent: 14,
        isCentered: true,
      })),
    ],
    getSpeciesTotals(reports).map(({ label, counts }) => [
      label,
      ...OUTCOMES.map((outcome) => counts[outcome] || "–"),
    ]),
  );
}

/** Every report other than a sighting. */
export function renderShots(
  { huntDay, reports }: HuntRegister,
  locale: Locale,
): string {
  return renderTableSection(
    i18next.t("register.shots"),
    [
      { label: i18next.t("summary.columns.time"), widthPercent: 13 },
      { label: i18next.t("register.animal"), widthPercent: 25 },
      { label: i18next.t("summary.columns.hunter"), widthPercent: 24 },
      { label: i18next.t("register.details"), widthPercent: 38 },
    ],
    reports
      .filter(({ kind }) => kind !== "seen")
      .map((report) => [
        formatReportTime(report, huntDay, locale),
        formatAnimalCount(report),
        formatHunterName(report),
        joinDetails(formatAnimalDetails(report, locale), report.note),
      ]),
    "reports",
  );
}

export function renderDrives(
  { huntDay: { timeZone }, driveSessions }: HuntRegister,
  locale: Locale,
): string {
  return renderTableSection(
    i18next.t("register.drives"),
    [
      { label: i18next.t("register.drive"), widthPercent: 44 },
      { label: i18next.t("register.driveStart"), widthPercent: 28 },
      { label: i18next.t("register.driveEnd"), widthPercent: 28 },
    ],
    driveSessions.map(({ driveName, startedAt, endedAt }) => [
      driveName,
      formatTime(startedAt, locale, timeZone),
      endedAt ? formatTime(endedAt, locale, timeZone) : "",
    ]),
  );
}

/** What the roll call did not record stays blank, to be filled in by hand. */
export function renderRoster({ roster }: HuntRegister): string {
  const attendanceLabels = {
    present: i18next.t("register.yes"),
    absent: i18next.t("register.no"),
    unknown: "",
  };
  return renderTableSection(
    i18next.t("register.roster"),
    [
      {
        label: i18next.t("register.number"),
        widthPercent: 6,
        isCentered: true,
      },
      { label: i18next.t("register.name"), widthPercent: 31 },
      { label: i18next.t("register.role"), widthPercent: 18 },
      {
        label: i18next.t("register.attendance"),
        widthPercent: 11,
        isCentered: true,
      },
      {
        label: i18next.t("register.licence"),
        widthPercent: 11,
        isCentered: true,
      },
      { label: i18next.t("register.signature"), widthPercent: 23 },
    ],
    roster.map(({ displayName, role, attendance, isLicenceChecked }, index) => [
      index + 1,
      displayName,
      i18next.t(`rosters.roles.${role}`),
      attendanceLabels[attendance],
      isLicenceChecked ? i18next.t("register.yes") : "",
      "",
    ]),
    "roster",
  );
}

/** One table per drive. */
export function renderStands(
  { huntDay: { timeZone }, assignments }: HuntRegister,
  locale: Locale,
): string {
  const driveNames = new Map(
    assignments.map(({ driveId, driveName }) => [driveId, driveName]),
  );
  const columns = [
    { label: i18next.t("register.number"), widthPercent: 6, isCentered: true },
    { label: i18next.t("register.stand"), widthPercent: 38 },
    { label: i18next.t("summary.columns.hunter"), widthPercent: 42 },
    { label: i18next.t("register.checkIn"), widthPercent: 14 },
  ];
  return [...driveNames]
    .map(([driveId, driveName]) => {
      const rows = assignments
        .filter((assignment) => assignment.driveId === driveId)
        .map(({ standNumber, standName, person, checkedInAt }) => [
          standNumber,
          standName,
          person.displayName,
          checkedInAt ? formatTime(checkedInAt, locale, timeZone) : "",
        ]);
      return renderTableSection(
        joinDetails(i18next.t("register.stands"), driveName),
        columns,
        rows,
      );
    })
    .join("\n");
}

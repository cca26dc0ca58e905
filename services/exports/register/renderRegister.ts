import { formatDate, formatTime, joinDetails } from "@/lib/formatting";
import {
  formatActualHours,
  formatOutcomeLabel,
} from "@/lib/reports/formatting";
import { countOutcomes, OUTCOMES } from "@/lib/reports/totals";
import type { Locale } from "@/lib/time";
import { i18next } from "@/locales";
import type { HuntRegister } from "@/services/database/queries/huntRegister";

import { renderText } from "./html";
import {
  renderBag,
  renderDrives,
  renderRoster,
  renderShots,
  renderStands,
} from "./sections";
import { REGISTER_CSS } from "./styles";

function renderHeader({ huntDay }: HuntRegister, locale: Locale): string {
  const { title, startsAt, timeZone, territoryName, groupName, organiser } =
    huntDay;
  const period = joinDetails(
    formatDate(startsAt, locale, timeZone),
    formatActualHours(huntDay, locale),
  );
  const details = joinDetails(
    territoryName,
    groupName,
    i18next.t("register.organiser", { name: organiser.displayName }),
  );
  return `<header>
    ${renderText("p", i18next.t("register.title"), "document-type")}
    ${renderText("h1", title)}
    ${renderText("p", period, "period")}
    ${renderText("p", details, "secondary")}
  </header>`;
}

function renderFigure(value: number, label: string): string {
  return `<div class="figure">${renderText("p", value, "numeral")}${renderText("p", label, "secondary")}</div>`;
}

function renderFigures({ reports, attendeeCount }: HuntRegister): string {
  const counts = countOutcomes(reports);
  const figures = [
    renderFigure(
      attendeeCount,
      i18next.t("summary.participants", { count: attendeeCount }),
    ),
    ...OUTCOMES.map((outcome) =>
      renderFigure(
        counts[outcome],
        formatOutcomeLabel(outcome, counts[outcome]),
      ),
    ),
  ];
  return `<div class="figures">${figures.join("")}</div>`;
}

function renderFooter(
  { huntDay: { timeZone } }: HuntRegister,
  timeMs: number,
  locale: Locale,
): string {
  const generationText = i18next.t("register.generatedAt", {
    date: formatDate(timeMs, locale, timeZone),
    time: formatTime(timeMs, locale, timeZone),
  });
  return `<footer>
    ${renderText("p", generationText, "secondary")}
    ${renderText("p", i18next.t("register.organiserSignature"), "signature secondary")}
  </footer>`;
}

/** Returns a self-contained HTML document, dated `timeMs`. It holds no coordinate. */
export function renderRegister(
  register: HuntRegister,
  timeMs: number,
  locale: Locale,
): string {
  return `<!doctype html>
<html lang="${locale}">
  <head>
    <meta charset="utf-8">
    ${renderText("title", register.huntDay.title)}
    <style>${REGISTER_CSS}</style>
  </head>
  <body>
    ${renderHeader(register, locale)}
    ${renderFigures(register)}
    ${renderBag(register)}
    ${renderShots(register, locale)}
    ${renderDrives(register, locale)}
    ${renderRoster(register)}
    ${renderStands(register, locale)}
    ${renderFooter(register, timeMs, locale)}
  </body>
</html>`;
}

import { colors } from "@/theme/colors";

export const PAGE_MARGIN_PT = 40;

// The web view that prints cannot read the app's fonts, so the register uses the system's.
export const REGISTER_CSS = `
@page { size: A4; margin: ${PAGE_MARGIN_PT}pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 9.5pt/1.35 -apple-system, Roboto, Arial, sans-serif; color: ${colors.text}; overflow-wrap: break-word; }
header { padding-bottom: 10pt; border-bottom: 2pt solid ${colors.primary}; }
h1 { margin: 3pt 0 4pt; font-size: 22pt; line-height: 1.15; }
h2 { margin: 18pt 0 6pt; font-size: 12.5pt; color: ${colors.primary}; page-break-after: avoid; }
.document-type { font-weight: 700; letter-spacing: 1pt; text-transform: uppercase; color: ${colors.primary}; }
.period { font-size: 11pt; font-weight: 700; }
.secondary { color: ${colors.textSecondary}; }
.figures { display: flex; gap: 6pt; margin-top: 12pt; }
.figure { flex: 1; padding: 7pt 10pt; border-radius: 8pt; background: ${colors.background}; }
.numeral { font-size: 19pt; line-height: 1.15; font-weight: 700; color: ${colors.primary}; }
section { page-break-inside: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { padding: 3.5pt 6pt; text-align: left; }
th { font-size: 8.5pt; color: ${colors.primary}; background: ${colors.primarySoft}; }
td { border-bottom: 0.5pt solid ${colors.borderStrong}; }
.centered { text-align: center; }
.roster, .reports { page-break-inside: auto; }
.roster td { height: 22pt; }
.roster td:last-child { border-left: 0.5pt solid ${colors.borderStrong}; }
footer { display: flex; justify-content: space-between; align-items: flex-end; gap: 12pt; margin-top: 22pt; page-break-inside: avoid; }
.signature { flex: none; width: 210pt; height: 70pt; padding: 6pt 8pt; border: 0.5pt solid ${colors.borderStrong}; border-radius: 8pt; }
`;

import { PAGE_MARGINS } from './pageLayout';

const { top, right, bottom, left } = PAGE_MARGINS;

export const PAGE_MARGIN_CSS = `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;

export const FORM_CSS = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; }
body {
  color: #111; font: 10.5pt/1.4 Helvetica, Arial, Roboto, sans-serif;
  font-variant-ligatures: none; overflow-wrap: anywhere;
}
h1 { font-size: 26pt; line-height: 1.15; }
section { margin-top: 17pt; }
header {
    display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt;
    padding-bottom: 9pt; border-bottom: 1.8pt solid #111;
  }
.trailing { flex: none; text-align: right; }
.label { color: #555; font-size: 8.5pt; font-weight: bold; break-after: avoid; }
.value { margin-top: 2pt; font-size: 12pt; }
.note { color: #555; font-size: 8.5pt; }
.revision { margin-top: 14pt; padding-left: 9pt; border-left: 2pt solid #111; }
.columns { display: flex; gap: 28pt; }
.columns > div { flex: 1; min-width: 0; }
.columns > .date { flex: 0 0 120pt; }
.unsplit, tr { break-inside: avoid; page-break-inside: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
td { padding: 4pt 8pt 4pt 0; border-bottom: 0.6pt solid #d5d9dd; vertical-align: top; }
td:last-child { width: 110pt; padding-right: 0; text-align: right; }
td.number { width: 28pt; color: #555; white-space: nowrap; }
td.role { width: 100pt; color: #555; }
.sum td { border-top: 1.4pt solid #111; border-bottom: 0; font-size: 14pt; font-weight: bold; }
.signature-line {
  display: flex; align-items: flex-end; min-height: 62pt;
  margin-bottom: 4pt; padding-bottom: 3pt; border-bottom: 0.8pt solid #111;
}
`;

import { PAGE_MARGINS } from './pageLayout';

const { top, right, bottom, left } = PAGE_MARGINS;

export const PAGE_MARGIN_CSS = `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;

// The photo's height leaves about 10% of the page free, because WebKit prints CSS lengths larger
// than Chromium does, and an overflow would add a page.
export const RECEIPT_CSS = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; }
body {
  color: #111; font: 11pt/1.4 Helvetica, Arial, Roboto, sans-serif;
  font-variant-ligatures: none; overflow-wrap: anywhere;
}
h1 { font-size: 26pt; line-height: 1.15; }
h2 { font-size: 15pt; }
section { margin-top: 17pt; }
header, footer { display: flex; justify-content: space-between; gap: 16pt; }
header { align-items: flex-end; padding-bottom: 9pt; border-bottom: 1.8pt solid #111; }
footer { margin-top: 10pt; color: #555; font-size: 8pt; }
.trailing { flex: none; text-align: right; }
.label { color: #555; font-size: 8.5pt; font-weight: bold; break-after: avoid; }
.value { margin-top: 2pt; font-size: 12pt; }
.note { color: #555; font-size: 8.5pt; }
.revision { margin-top: 9pt; font-weight: bold; }
.columns { display: flex; gap: 28pt; }
.columns > div { flex: 1; min-width: 0; }
.columns > .date { flex: 0 0 120pt; }
.unsplit, tr { break-inside: avoid; page-break-inside: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
td { padding: 4pt 8pt 4pt 0; border-bottom: 0.6pt solid #d5d9dd; vertical-align: top; }
td:last-child { width: 110pt; padding-right: 0; text-align: right; }
td.number { width: 28pt; color: #555; white-space: nowrap; }
td.role { width: 66pt; color: #555; }
.sum td { border-top: 1.4pt solid #111; border-bottom: 0; font-size: 14pt; font-weight: bold; }
.signature-line {
  display: flex; align-items: flex-end; min-height: 62pt;
  margin-bottom: 4pt; padding-bottom: 3pt; border-bottom: 0.8pt solid #111;
}
.attachment { break-before: page; page-break-before: always; }
.attachment img { display: block; max-width: 100%; max-height: 600pt; margin: 14pt auto 0; }
`;

import escapeHtml from 'lodash/escape';

import type { Person, SignedReceipt } from '@/interfaces/models';
import { formatDate } from '@/utils/dateFormat';
import { formatCents } from '@/utils/money';
import { listParticipants } from '@/utils/participants';

import { PAGE_MARGIN_CSS, RECEIPT_CSS } from './receiptCss';

interface ReceiptHtmlOptions {
  photoJpegBase64: string;
  usesCssPageMargins: boolean;
}

function formatDay(isoText: string): string {
  return formatDate(isoText, 'numericDate', 'de');
}

function formatTimestamp(isoText: string): string {
  return `${formatDay(isoText)} um ${formatDate(isoText, 'zonedTime', 'de')}`;
}

function getReference({ id }: SignedReceipt): string {
  return id.slice(0, 8).toUpperCase();
}

function buildHeader(receipt: SignedReceipt): string {
  return `<header>
    <div>
      <h1>Bewirtungsbeleg</h1>
      <p class="note">Nachweis von Bewirtungsaufwendungen nach § 4 Abs. 5 Satz 1 Nr. 2 EStG</p>
    </div>
    <div class="trailing"><p class="label">Beleg</p><strong>${getReference(receipt)}</strong></div>
  </header>`;
}

function buildRevisionNote({ revisionNumber, previousSignedAt }: SignedReceipt): string {
  if (!previousSignedAt) return '';
  return `<p class="revision">
    Fassung ${revisionNumber}, ersetzt die Fassung vom ${formatTimestamp(previousSignedAt)}
  </p>`;
}

function buildMealSections(receipt: SignedReceipt): string {
  return `<section class="columns">
    <div class="date">
      <p class="label">Tag der Bewirtung</p>
      <p class="value">${formatDay(receipt.mealDate)}</p>
    </div>
    <div>
      <p class="label">Ort der Bewirtung</p>
      <p class="value">${escapeHtml(receipt.placeName)}<br>${escapeHtml(receipt.placeAddress)}</p>
    </div>
  </section>
  <section>
    <p class="label">Anlass der Bewirtung</p>
    <p class="value">${escapeHtml(receipt.occasion)}</p>
  </section>`;
}

function buildParticipantRow({ name, company }: Person, index: number): string {
  return `<tr>
    <td class="number">${index + 1}</td>
    <td>${escapeHtml(name)}</td>
    <td>${escapeHtml(company)}</td>
    <td class="role">${index === 0 ? 'Gastgeber' : 'Gast'}</td>
  </tr>`;
}

function buildParticipantSection(receipt: SignedReceipt): string {
  const participants = listParticipants(receipt);
  return `<section>
    <p class="label">Teilnehmer (${participants.length})</p>
    <table>${participants.map(buildParticipantRow).join('')}</table>
  </section>`;
}

function buildAmountSection({ totalCents, tipCents }: SignedReceipt): string {
  return `<section>
    <p class="label">Höhe der Aufwendungen</p>
    <table>
      <tr><td>Rechnungsbetrag laut Anlage</td><td>${formatCents(totalCents, 'de')}</td></tr>
      <tr><td>Trinkgeld</td><td>${formatCents(tipCents, 'de')}</td></tr>
      <tr class="sum"><td>Gesamtbetrag</td><td>${formatCents(totalCents + tipCents, 'de')}</td></tr>
    </table>
  </section>`;
}

function buildSignatureSections(receipt: SignedReceipt): string {
  const cityAndDate = [receipt.signingCity, formatDay(receipt.signedAt)].filter(Boolean).join(', ');
  // signatureSvg comes from buildSignatureSvg and contains no user text.
  return `<section class="columns">
    <div>
      <div class="signature-line"><p class="value">${escapeHtml(cityAndDate)}</p></div>
      <p class="label">Ort, Datum</p>
    </div>
    <div>
      <div class="signature-line">${receipt.signatureSvg}</div>
      <p class="label">Unterschrift ${escapeHtml(receipt.hostName)}</p>
    </div>
  </section>
  <section class="note">
    <p>Erstellt am ${formatTimestamp(receipt.createdAt)},
      elektronisch unterschrieben am ${formatTimestamp(receipt.signedAt)}.</p>
    <p>Anlage: Rechnung der Gaststätte</p>
  </section>`;
}

function buildFooter(receipt: SignedReceipt): string {
  const parts = [`Beleg ${getReference(receipt)}`, receipt.placeName, formatDay(receipt.mealDate)];
  return `<footer>
    <p>${escapeHtml(parts.join(' · '))}</p>
    <p class="trailing">Erstellt mit Tischbeleg</p>
  </footer>`;
}

function buildAttachmentPage(receipt: SignedReceipt, photoJpegBase64: string): string {
  return `<div class="attachment unsplit">
    <header>
      <h2>Anlage: Rechnung der Gaststätte</h2>
      <p class="trailing">zu Beleg <strong>${getReference(receipt)}</strong></p>
    </header>
    <img alt="Rechnung der Gaststätte" src="data:image/jpeg;base64,${photoJpegBase64}">
    ${buildFooter(receipt)}
  </div>`;
}

/** The document is always German and has no external resources, which iOS would not load. */
export function buildReceiptHtml(receipt: SignedReceipt, options: ReceiptHtmlOptions): string {
  return `<!DOCTYPE html>
<html lang="de">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Bewirtungsbeleg ${getReference(receipt)}</title>
  <style>${options.usesCssPageMargins ? PAGE_MARGIN_CSS : ''}${RECEIPT_CSS}</style>
</head>
<body>
  ${buildHeader(receipt)}
  ${buildRevisionNote(receipt)}
  ${buildMealSections(receipt)}
  ${buildParticipantSection(receipt)}
  <div class="unsplit">
    ${buildAmountSection(receipt)}
    ${buildSignatureSections(receipt)}
    ${buildFooter(receipt)}
  </div>
  ${buildAttachmentPage(receipt, options.photoJpegBase64)}
</body>
</html>`;
}

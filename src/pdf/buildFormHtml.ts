import escapeHtml from 'lodash/escape';

import type { Person } from '@/interfaces/models';
import type { Revision, SignedValues, StoredRevision } from '@/interfaces/revision';
import { formatDocumentDate, formatDocumentTime } from '@/utils/dateFormat';
import { formatCents, formatForeignAmount } from '@/utils/money';
import { listParticipants } from '@/utils/participants';
import { getReference } from '@/utils/receiptReference';

import { FORM_CSS, PAGE_MARGIN_CSS } from './formCss';
import { listChangedFields } from './listChangedFields';

export interface FormContent extends Pick<
  Revision,
  'receiptId' | 'revisionNumber' | 'signedAt' | 'signedValues'
> {
  signatureSvg: string;
  createdAtLocal: string;
  previousRevision: StoredRevision | undefined;
}

function buildHeader(reference: string): string {
  return `<header>
    <div>
      <h1>Bewirtungsbeleg</h1>
      <p class="note">Nachweis von Bewirtungsaufwendungen nach § 4 Abs. 5 Satz 1 Nr. 2 EStG</p>
    </div>
    <div class="trailing"><p class="label">Beleg</p><strong>${reference}</strong></div>
  </header>`;
}

function describeChanges(previousValues: SignedValues | null, values: SignedValues): string {
  if (!previousValues) return '';
  const labels = listChangedFields(previousValues, values);
  return labels.length > 0 ? `Geändert: ${labels.join(', ')}` : 'Angaben unverändert';
}

function buildRevisionNote({
  revisionNumber,
  previousRevision,
  signedValues,
}: FormContent): string {
  if (!previousRevision?.signedAt) return '';
  return `<div class="revision">
    <strong>Fassung ${revisionNumber}, ersetzt die Fassung vom ${formatDocumentTime(previousRevision.signedAt)}</strong>
    <p>${describeChanges(previousRevision.signedValues, signedValues)}</p>
  </div>`;
}

function buildMealSections({ mealDate, placeName, placeAddress, occasion }: SignedValues): string {
  return `<section class="columns">
    <div class="date">
      <p class="label">Tag der Bewirtung</p>
      <p class="value">${formatDocumentDate(mealDate)}</p>
    </div>
    <div>
      <p class="label">Ort der Bewirtung</p>
      <p class="value">${escapeHtml(placeName)}<br>${escapeHtml(placeAddress)}</p>
    </div>
  </section>
  <section>
    <p class="label">Anlass der Bewirtung</p>
    <p class="value">${escapeHtml(occasion)}</p>
  </section>`;
}

function buildAmountSection({ totalCents, tipCents, foreignAmount }: SignedValues): string {
  const conversion = foreignAmount
    ? ` ${escapeHtml(formatForeignAmount(foreignAmount, 'de'))}, umgerechnet`
    : '';
  return `<section>
    <p class="label">Höhe der Aufwendungen</p>
    <table>
      <tr><td>Rechnungsbetrag laut Anlage${conversion}</td><td>${formatCents(totalCents, 'de')}</td></tr>
      <tr><td>Trinkgeld</td><td>${formatCents(tipCents, 'de')}</td></tr>
      <tr class="sum"><td>Gesamtbetrag</td><td>${formatCents(totalCents + tipCents, 'de')}</td></tr>
    </table>
  </section>`;
}

function buildParticipantRow({ name, company }: Person, index: number): string {
  return `<tr>
    <td class="number">${index + 1}</td>
    <td>${escapeHtml(name)}</td>
    <td>${escapeHtml(company)}</td>
    <td class="role">${index === 0 ? 'Bewirtende Person' : 'Gast'}</td>
  </tr>`;
}

function buildSignatureSections({
  signedValues,
  signedAt,
  signatureSvg,
  createdAtLocal,
}: FormContent): string {
  const { signingCity, hostName, billPaths } = signedValues;
  const cityAndDate = [signingCity, formatDocumentDate(signedAt)].filter(Boolean).join(', ');
  // signatureSvg comes from buildSignatureSvg and contains no user text.
  return `<section class="columns">
    <div>
      <div class="signature-line"><p class="value">${escapeHtml(cityAndDate)}</p></div>
      <p class="label">Ort, Datum</p>
    </div>
    <div>
      <div class="signature-line">${signatureSvg}</div>
      <p class="label">Unterschrift ${escapeHtml(hostName)}</p>
    </div>
  </section>
  <section class="note">
    <p>Erstellt am ${formatDocumentTime(createdAtLocal)}</p>
    <p>Elektronisch unterschrieben am ${formatDocumentTime(signedAt)}</p>
    <p>${billPaths.length} ${billPaths.length === 1 ? 'Anlage' : 'Anlagen'}</p>
  </section>`;
}

/** The last participant stays with the signature, so that no page holds only the signature. */
function buildParticipantsAndSignature(content: FormContent): string {
  const rows = listParticipants(content.signedValues).map(buildParticipantRow);
  return `<section>
    <p class="label">Teilnehmer (${rows.length})</p>
    <table>${rows.slice(0, -1).join('')}</table>
  </section>
  <div class="unsplit">
    <table>${rows.at(-1)}</table>
    ${buildSignatureSections(content)}
  </div>`;
}

/** The form is always German and has no external resources, which iOS would not load. */
export function buildFormHtml(content: FormContent, usesCssPageMargins: boolean): string {
  const reference = getReference(content.receiptId);
  return `<!DOCTYPE html>
<html lang="de">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Bewirtungsbeleg ${reference}</title>
  <style>${usesCssPageMargins ? PAGE_MARGIN_CSS : ''}${FORM_CSS}</style>
</head>
<body>
  ${buildHeader(reference)}
  ${buildRevisionNote(content)}
  ${buildMealSections(content.signedValues)}
  ${buildAmountSection(content.signedValues)}
  ${buildParticipantsAndSignature(content)}
</body>
</html>`;
}

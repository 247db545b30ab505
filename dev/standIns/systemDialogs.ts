import type { ContactPicker, ContactPickResult } from '@/interfaces/capture';
import type { DialogOutcome, MailComposer, Printer, ShareSheet } from '@/interfaces/systemDialogs';

import { getOption } from '../options';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = cssText;
  element.append(...children);
  return element;
}

/** Stands in for a system dialog. Resolves to the value of the button that the user presses. */
export function showDialog<Result>(
  title: string,
  lines: (Node | string)[],
  resultByLabel: Record<string, Result>,
): Promise<Result> {
  return new Promise((resolve) => {
    const dialog = createElement(
      'dialog',
      'width: 260px; border: 0; border-radius: 14px; font: 15px system-ui; overflow-wrap: anywhere',
      createElement('h3', 'margin-top: 0', `${title} (stand-in)`),
      ...lines.map((line) => createElement('p', 'white-space: pre-line', line)),
    );
    for (const [label, result] of Object.entries(resultByLabel)) {
      const button = createElement('button', 'width: 100%; height: 44px; margin-top: 6px', label);
      button.onclick = () => {
        dialog.remove();
        resolve(result);
      };
      dialog.append(button);
    }
    dialog.oncancel = (event) => event.preventDefault();
    document.body.append(dialog);
    dialog.showModal();
  });
}

function createDownloadLink(uri: string): HTMLAnchorElement {
  const fileName = uri.slice(uri.lastIndexOf('/') + 1);
  return Object.assign(createElement('a', '', fileName), { href: uri, download: fileName });
}

function buildPickResult(name: string, company: string): ContactPickResult {
  return { outcome: 'picked', person: { name, company } };
}

export const contactPicker: ContactPicker = {
  async pickContact() {
    if (getOption('contacts') === 'denied') return { outcome: 'denied' };
    return showDialog<ContactPickResult>('Contacts', [], {
      'Dr. Anna Müller': buildPickResult('Dr. Anna Müller', 'Nordwerk GmbH'),
      'Lena Hoffmann': buildPickResult('Lena Hoffmann', ''),
      'Helio Logistik AG': buildPickResult('', 'Helio Logistik AG'),
      Cancel: { outcome: 'cancelled' },
    });
  },
};

export const mailComposer: MailComposer = {
  isAvailable: async () => getOption('mail') !== 'unavailable',
  async composeMail({ recipients, subject, body, attachmentUris }) {
    const lines = [
      `To: ${recipients.join()}`,
      `Subject: ${subject}`,
      body,
      ...attachmentUris.map(createDownloadLink),
    ];
    const outcome = await showDialog<DialogOutcome>('Mail', lines, {
      Send: 'done',
      Cancel: 'cancelled',
    });
    return getOption('mail') === 'unknown' ? 'unknown' : outcome;
  },
};

export const printer: Printer = {
  printPdf: (uri) =>
    showDialog('Print', [createDownloadLink(uri)], { Print: 'done', Cancel: 'cancelled' }),
};

export const shareSheet: ShareSheet = {
  shareFile: (uri) => showDialog('Share', [createDownloadLink(uri)], { Close: 'unknown' }),
};

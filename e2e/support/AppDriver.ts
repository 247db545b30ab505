import { expect, type Page } from '@playwright/test';

import { de } from '@/i18n/de';
import { en } from '@/i18n/en';

const STABLE_DURATION_MS = 500;

/** Operates the preview as a user would. */
export class AppDriver {
  strings = en;

  constructor(readonly page: Page) {}

  /** `options` are the preview's query parameters. */
  async loadPreview(options = {}) {
    this.strings = options.language === 'de' ? de : en;
    await this.page.goto(`/?${new URLSearchParams(options)}`);
  }

  async openApp(options = {}) {
    await this.loadPreview(options);
    await this.getTab(this.strings.receipts.title).waitFor({ timeout: 600_000 });
    await expect(this.page.getByRole('progressbar')).toBeHidden();
  }

  /** A string matches the whole accessible name. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getField(name) {
    return this.getControl('textbox', name);
  }

  getTab(name) {
    return this.getControl('tab', name);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getAlerts() {
    return this.page.getByRole('alert');
  }

  getReceiptRows() {
    return this.getButton(/\d{4}, .*(Draft|Complete|Signed|Sent), /);
  }

  /** Each guest in the editor has one. */
  getRemoveButtons() {
    return this.getButton(/^Remove /);
  }

  getHistoryRows() {
    return this.page.getByRole('listitem');
  }

  async pressButtons(...names) {
    for (const name of names) await this.getButton(name).last().click();
  }

  async pressBackButton() {
    await this.page.keyboard.press('Escape');
  }

  async openNewReceipt(options = {}) {
    await this.openApp(options);
    await this.pressButtons(this.strings.receipts.new);
    await this.getButton(this.strings.editor.checkAndSign).waitFor();
  }

  /** Opens the sample receipt that is signed but not yet sent. */
  async openSignedReceipt(options = {}) {
    await this.openApp({ seed: 'sample', ...options });
    await this.pressButtons(/^Brasserie am Ring/);
    await this.waitForPdf();
  }

  /** Opens the editor for the sample receipt that is complete. */
  async openCompleteReceipt(options = {}) {
    await this.openApp({ seed: 'sample', ...options });
    await this.pressButtons(/^Zum Goldenen Hirschen/);
  }

  async openSignature(options = {}) {
    await this.openCompleteReceipt(options);
    await this.pressButtons(this.strings.editor.checkAndSign);
    await this.getControl('img', this.strings.signature.pad).waitFor();
  }

  async openFavourites(kind) {
    await this.getTab(this.strings.favourites.title).click();
    await this.getTab(this.strings.favourites[kind].segment).click();
  }

  async takePhoto() {
    const { photo, camera } = this.strings;
    await this.pressButtons(photo.capture, camera.takePhoto, photo.use);
    await this.getButton(photo.view).waitFor();
  }

  async pickPhoto(file, buttonName = this.strings.photo.chooseFromLibrary) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(buttonName);
    await (await fileChooser).setFiles(file);
  }

  async addGuest(name, company = '') {
    const { common, fields, guests } = this.strings;
    await this.pressButtons(guests.addManually);
    await this.getField(fields.name).fill(name);
    await this.getField(fields.company).fill(company);
    await this.pressButtons(common.done);
  }

  /** Fills in everything but the photo on the first receipt of an empty app. */
  async fillFirstReceipt() {
    const { editor, fields } = this.strings;
    await this.getField(fields.placeName).fill('Zum Goldenen Löwen');
    await this.getField(fields.placeAddress).fill('Lindenstraße 14, 80331 München');
    await this.getField(fields.occasion).fill('Abstimmung Rahmenvertrag');
    await this.getField(fields.hostName).fill('Jonas Weber');
    await this.getField(fields.hostCompany).fill('Weber Consulting');
    await this.addGuest('Dr. Anna Müller', 'Nordwerk GmbH');
    await this.getField(editor.total).fill('186,40');
    await this.getField(editor.tip).fill('18.60');
  }

  async drawSignature() {
    const { mouse } = this.page;
    const pad = this.getControl('img', this.strings.signature.pad);
    await pad.hover();
    const { x, y, width, height } = await pad.boundingBox();
    for (let step = 0; step <= 40; step++) {
      await mouse.move(
        x + width / 2 + (step - 20) * 4.5 + 13 * Math.cos(step * 0.8),
        y + height * 0.55 + Math.sin(step * 0.8) * (34 - step * 0.6),
      );
      if (step === 0) await mouse.down();
    }
    await mouse.up();
  }

  async signReceipt() {
    await this.pressButtons(this.strings.editor.checkAndSign);
    await this.drawSignature();
    await this.pressButtons(this.strings.signature.confirm);
    await this.waitForPdf();
  }

  /** Resolves when the page has not changed for `STABLE_DURATION_MS`. */
  async waitForStableScreen() {
    await this.page.evaluate(
      (durationMs) =>
        new Promise((resolve) => {
          const stopWaiting = () => resolve(observer.disconnect());
          let timer = setTimeout(stopWaiting, durationMs);
          const observer = new MutationObserver(() => {
            clearTimeout(timer);
            timer = setTimeout(stopWaiting, durationMs);
          });
          observer.observe(document.body, { childList: true, subtree: true });
        }),
      STABLE_DURATION_MS,
    );
  }

  async waitForPdf() {
    await this.getText(/^(Page|Seite) 1 (of|von) \d+$/).waitFor();
  }

  async linkDropbox() {
    await this.getTab(this.strings.settings.title).click();
    await this.pressButtons(this.strings.dropbox.unlinked.action, 'Allow');
    await this.getButton(this.strings.dropbox.unlink).waitFor();
    await this.getTab(this.strings.receipts.title).click();
  }

  async swipeLeft(row) {
    await row.hover();
    const { x, y, height } = await row.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }
}

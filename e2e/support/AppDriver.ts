import { setTimeout as delay } from 'node:timers/promises';
import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';

import { de } from '@/i18n/de';
import { en } from '@/i18n/en';

const STABLE_DURATION_MS = 500;

/** The app ignores a second tap that is closer than this in both time and distance. */
const DOUBLE_TAP = { intervalMs: 420, distance: 30 };

/** Operates the preview as a user would. */
export class AppDriver {
  strings = en;
  private lastTap = { x: 0, y: 0, timeMs: 0 };

  constructor(
    readonly page: Page,
    readonly defaultLanguage = 'en',
  ) {}

  /** `options` are the preview's query parameters. */
  async loadPreview(options = {}) {
    this.strings = (options.language ?? this.defaultLanguage) === 'de' ? de : en;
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

  async tapControl(control) {
    await control.hover();
    const box = await control.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    if (Math.hypot(x - this.lastTap.x, y - this.lastTap.y) < DOUBLE_TAP.distance) {
      await delay(this.lastTap.timeMs + DOUBLE_TAP.intervalMs - Date.now());
    }
    await control.click();
    this.lastTap = { x, y, timeMs: Date.now() };
  }

  async pressButtons(...names) {
    for (const name of names) await this.tapControl(this.getButton(name).last());
  }

  async pressTabs(...names) {
    for (const name of names) await this.tapControl(this.getTab(name));
  }

  /** Presses a button, and then the one with the same name in its confirmation. */
  async pressAndConfirm(name) {
    await this.pressButtons(name);
    await this.tapControl(this.page.getByRole('dialog').getByRole('button', { name, exact: true }));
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
    const { favourites } = this.strings;
    await this.pressTabs(favourites.title, favourites[kind].segment);
  }

  /** For a receipt without pages and without a total. */
  async takePhoto() {
    const { bill, camera, editor, photo } = this.strings;
    await this.pressButtons(bill.source.camera, camera.takePhoto, photo.use);
    await expect(this.getField(editor.total)).toBeFocused();
  }

  async pickFiles(buttonName, files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(buttonName);
    await (await fileChooser).setFiles(files);
  }

  /** For a receipt that has a page. `source` is "library" or "pdf". */
  async addPages(source, files) {
    const { bill } = this.strings;
    await this.pressButtons(bill.addPage);
    await this.pickFiles(`${bill.source[source]}, ${bill.sourceHint[source]}`, files);
    await expect(this.getText(bill.preparing)).toBeHidden();
  }

  /** Resolves to the file that the share or mail stand-in offers. */
  async downloadFile() {
    const downloadEvent = this.page.waitForEvent('download');
    await this.page.getByRole('link').click();
    const download = await downloadEvent;
    return {
      name: download.suggestedFilename(),
      mimeType: 'application/octet-stream',
      buffer: await readFile(await download.path()),
    };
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
    await this.page.locator('canvas').filter({ visible: true }).first().waitFor();
  }

  async linkDropbox() {
    await this.pressTabs(this.strings.settings.title);
    await this.pressButtons(this.strings.dropbox.unlinked.action, 'Allow');
    await this.getButton(this.strings.dropbox.unlink).waitFor();
    await this.pressTabs(this.strings.receipts.title);
  }

  async dragControl(control, offsetX, offsetY = 0) {
    await control.hover();
    const { x, y, width, height } = await control.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 20 });
    await this.page.mouse.up();
  }

  swipeLeft(row) {
    return this.dragControl(row, -140);
  }
}

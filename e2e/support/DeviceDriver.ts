import type { Page } from '@playwright/test';

import { readPdf } from './readPdf';

/** Runs in the page before the app starts. Routes the adapters through `preview.faults`. */
function instrumentAdapters() {
  const preview = (globalThis.preview = { faults: {} });

  function addFaultHook(target, methodName) {
    const method = target[methodName].bind(target);
    target[methodName] = (...parameters) => {
      const fault = preview.faults[methodName];
      if (fault === 'reject') return Promise.reject(new Error(`${methodName}: injected fault`));
      return fault === 'stall' ? new Promise(() => undefined) : method(...parameters);
    };
  }

  addEventListener('previewadapters', ({ detail: adapters }) => {
    preview.adapters = adapters;
    const { openSqlConnection } = adapters;
    adapters.openSqlConnection = async () => {
      preview.sql = await openSqlConnection();
      addFaultHook(preview.sql, 'runAsync');
      addFaultHook(preview.sql, 'getAllAsync');
      return preview.sql;
    };
    addFaultHook(adapters, 'openSqlConnection');
    addFaultHook(adapters.imageProcessor, 'preparePicture');
    addFaultHook(adapters.system, 'computeMd5');
    addFaultHook(adapters.sqlSnapshots, 'openSnapshot');
    addFaultHook(adapters.pdfRenderer, 'renderPdf');
    if (adapters.dropbox) addFaultHook(adapters.dropbox, 'linkAccount');
  });
}

/** Inspects the preview's storage and injects faults into its adapters. */
export class DeviceDriver {
  private constructor(readonly page: Page) {}

  static async attachTo(page: Page) {
    await page.addInitScript(instrumentAdapters);
    return new DeviceDriver(page);
  }

  /** `fault` is "reject", "stall" or null. */
  async setFault(methodName, fault) {
    await this.page.evaluate((faults) => Object.assign(preview.faults, faults), {
      [methodName]: fault,
    });
  }

  async setStartupFault(fault) {
    await this.page.addInitScript((value) => (preview.faults.openSqlConnection = value), fault);
  }

  querySql(statement, parameters = []) {
    return this.page.evaluate(
      (query) => preview.sql.getAllAsync(...query),
      [statement, parameters],
    );
  }

  listFiles() {
    return this.page.evaluate(() => preview.adapters.fileStore.listFiles('receipts'));
  }

  async readFile(path) {
    const base64 = await this.page.evaluate(async (value) => {
      const { fileStore } = preview.adapters;
      return (await fileStore.readBytes((await fileStore.findFile(value)).uri)).toBase64();
    }, path);
    return Buffer.from(base64, 'base64');
  }

  /** Returns the row of the receipt that was changed last. */
  async readLatestReceipt() {
    const [receipt] = await this.querySql('SELECT * FROM receipts ORDER BY updatedAt DESC LIMIT 1');
    return receipt;
  }

  async readLatestPdf() {
    const [{ pdfUri }] = await this.querySql('SELECT pdfUri FROM revisions ORDER BY rowid DESC');
    return readPdf(await this.readFile(pdfUri));
  }

  async readLatestPage() {
    const [{ path }] = await this.querySql('SELECT path FROM billPages ORDER BY rowid DESC');
    return this.readFile(path);
  }

  deletePath(path) {
    return this.page.evaluate((value) => preview.adapters.fileStore.deletePath(value), path);
  }
}

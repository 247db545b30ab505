import { matchPrefix, SAMPLE, test } from './screenshotTest';

test('backup and restore', async ({ app, device, page, t, saveScreenshot }) => {
  const createBackup = () => app.pressButtons(matchPrefix(t('backup.create')));
  const restoreBackup = (buffer) =>
    app.pickFiles(matchPrefix(t('backup.restore')), { ...archive, buffer });
  await app.openApp(SAMPLE);
  await app.pressTabs(t('settings.title'));
  await createBackup();
  const archive = await app.downloadFile();
  await app.pressButtons('Close');
  await saveScreenshot('backup-question');
  await app.pressButtons(t('backup.savedQuestion.yes'));
  await saveScreenshot('backup-made', app.getText(t('backup.hint')));

  await device.querySql('DELETE FROM receipts');
  await restoreBackup(archive.buffer);
  await saveScreenshot('backup-restored', app.getButton(t('common.done')));
  await app.pressButtons(t('common.done'));

  const newerArchive = Buffer.from(archive.buffer);
  newerArchive.write('"formatVersion":9', newerArchive.indexOf('"formatVersion"'));
  for (const [name, buffer] of [
    ['damaged', archive.buffer.subarray(0, 100_000)],
    ['newer', newerArchive],
    ['other-file', Buffer.from('text')],
  ]) {
    await restoreBackup(buffer);
    await saveScreenshot(`backup-refused-${name}`);
    await app.pressButtons(t('common.close'));
  }

  await page.evaluate(() => (preview.adapters.fileStore.getFreeBytes = async () => 0));
  await createBackup();
  await saveScreenshot('backup-no-space');
  await app.pressButtons(t('common.close'));

  await page.evaluate(() => (preview.adapters.fileStore.getFreeBytes = async () => Infinity));
  await device.setFault('computeMd5', 'stall');
  await createBackup();
  await saveScreenshot('backup-creating');

  await app.openApp();
  await app.pressTabs(t('settings.title'));
  await device.setFault('openSnapshot', 'stall');
  await restoreBackup(archive.buffer);
  await saveScreenshot('backup-restoring');
});

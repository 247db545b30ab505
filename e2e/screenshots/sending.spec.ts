import { SAMPLE, test } from './screenshotTest';

test('system dialogs', async ({ app, t, saveScreenshot }) => {
  await app.openSignedReceipt({ mail: 'unavailable' });
  await app.pressButtons(t('common.edit'));
  await saveScreenshot('detail-edit-warning');
  await app.pressButtons(t('common.cancel'), t('dispatch.channel.email'));
  await saveScreenshot('sending-no-mail-account');
  await app.pressButtons(t('dispatch.channel.share'), 'Close');
  await saveScreenshot('sending-outcome-question');
  await app.pressBackButton();
  await saveScreenshot('sending-unconfirmed', app.getHistoryRows());
});

test('month', async ({ app, t, saveScreenshot }) => {
  await app.openApp(SAMPLE);
  await app.pressButtons(/Januar/);
  await saveScreenshot('month');
  await app.pressButtons(t('month.selectAll'), t('month.selectNone'));
  await saveScreenshot('month-nothing-selected');
  await app.pressButtons(t('month.selectAll'), t('dispatch.channel.email'), 'Send');
  await saveScreenshot('month-all-sent');
});

test('busy month', async ({ app, t, saveScreenshot }) => {
  await app.openApp({ seed: 'month' });
  await saveScreenshot('receipts-backup-reminder');
  await app.pressButtons(/Januar/, t('dispatch.channel.email'));
  await saveScreenshot('month-several-mails');
});

test('failed upload', async ({ app, t, saveScreenshot }) => {
  await app.openSignedReceipt({ dropbox: 'refused' });
  await app.pressButtons(t('detail.saveToDropbox'));
  await saveScreenshot('upload-link-prompt');
  await app.pressButtons(t('dropbox.unlinked.action'), 'Allow');
  await saveScreenshot('upload-failed');
  await app.pressButtons(t('common.back'));
  await saveScreenshot('upload-failed-in-list');
  await app.pressTabs(t('settings.title'));
  await saveScreenshot('upload-failed-in-settings', app.getText(t('dropbox.pendingUploads')));
});

test('expired sign-in', async ({ app, t, saveScreenshot }) => {
  await app.openApp({ ...SAMPLE, dropbox: 'unauthorized' });
  await app.linkDropbox();
  await app.pressButtons(/^Brasserie/, t('detail.saveToDropbox'));
  await saveScreenshot('upload-relink-prompt');
  await app.pressButtons(t('common.cancel'), t('common.delete'));
  await saveScreenshot('detail-delete');
  await app.pressButtons(t('common.cancel'), t('common.back'));
  await saveScreenshot('upload-expired-in-list');
  await app.pressTabs(t('settings.title'));
  await saveScreenshot('upload-expired-in-settings', app.getButton(t('dropbox.expired.action')));
  await app.pressButtons(t('dropbox.expired.action'), 'Use another account');
  await saveScreenshot('upload-other-account');
});

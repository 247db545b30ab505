import { expect, test } from '../support/fixtures';

const UPLOADED_ROW = /Done.*\/Bewirtungsbelege\/Bewirtung_[\d-]{10}_brasserie-am-ring\.pdf/;

async function expectPendingCount(app, expectedCount) {
  await app.pressTabs('Settings');
  await expect(app.getText('Pending uploads').locator('..')).toHaveText(
    `Pending uploads${expectedCount}`,
  );
}

test('saving while unlinked links and then uploads', async ({ app }) => {
  await app.openSignedReceipt();

  await app.pressButtons('Save to Dropbox', 'Link Dropbox', 'Allow');

  await expect(app.getHistoryRows()).toHaveText([UPLOADED_ROW]);
  await expect(app.getText('Sent')).toBeVisible();
});

test('an upload is pending while offline and done when the network returns', async ({
  app,
  context,
}) => {
  await app.openSignedReceipt();
  await app.pressButtons('Back');
  await app.linkDropbox();
  await context.setOffline(true);

  await app.pressButtons(/^Brasserie/, 'Save to Dropbox');
  await expect(app.getHistoryRows()).toHaveText([/Pending.*Waiting for a connection/]);
  await app.pressButtons('Back');
  await expectPendingCount(app, 1);

  await context.setOffline(false);
  await expectPendingCount(app, 0);
  await app.pressTabs('Receipts');
  await app.pressButtons(/^Brasserie/);
  await expect(app.getHistoryRows()).toHaveText([UPLOADED_ROW]);
});

test('a pending upload is sent after a restart', async ({ app }) => {
  await app.openSignedReceipt({ dropbox: 'offline' });
  await app.pressButtons('Save to Dropbox', 'Link Dropbox', 'Allow');
  await expect(app.getHistoryRows()).toHaveText([/Pending.*Trying again shortly/]);

  await app.openSignedReceipt();

  await expect(app.getHistoryRows()).toHaveText([UPLOADED_ROW]);
});

test('a refused token prompts a relink, after which the upload resumes', async ({ app }) => {
  await app.openSignedReceipt({ dropbox: 'unauthorized' });
  await app.pressButtons('Back');
  await app.linkDropbox();
  await app.pressButtons(/^Brasserie/, 'Save to Dropbox');
  await expect(app.getControl('dialog', 'Link Dropbox again')).toBeVisible();

  await app.pressButtons('Link again', 'Allow');

  await expect(app.getHistoryRows()).toHaveText([UPLOADED_ROW]);
});

test('a refused upload shows its reason and offers Retry', async ({ app }) => {
  await app.openSignedReceipt({ dropbox: 'refused' });

  await app.pressButtons('Save to Dropbox', 'Link Dropbox', 'Allow');

  await expect(app.getHistoryRows()).toHaveText([/Failed.*Your Dropbox is full\.Retry/]);
});

test('the folder from Settings is used', async ({ app }) => {
  await app.openApp({ seed: 'sample' });
  await app.linkDropbox();
  await app.pressTabs('Settings');
  await app.pressButtons(/^Folder/);
  await app.getField('Dropbox folder').fill(' /Geschäftsessen/2027/');
  await app.pressButtons('Save');
  await app.pressTabs('Receipts');

  await app.pressButtons(/^Brasserie/, 'Save to Dropbox');

  await expect(app.getText(/^\/Geschäftsessen\/2027\/Bewirtung_/)).toBeVisible();
});

test('unlinking removes the account', async ({ app }) => {
  await app.openApp();
  await app.linkDropbox();
  await app.pressTabs('Settings');
  await expect(app.getText('Jonas Weber')).toBeVisible();

  await app.pressAndConfirm('Unlink');

  await expect(app.getText('Not linked')).toBeVisible();
});

test('a queued upload goes to another account only after a question', async ({ app, context }) => {
  await app.openSignedReceipt();
  await app.pressButtons('Back');
  await app.linkDropbox();
  await context.setOffline(true);
  await app.pressButtons(/^Brasserie/, 'Save to Dropbox', 'Back');
  await app.pressTabs('Settings');
  await app.pressAndConfirm('Unlink');
  await expect(app.getText('Not linked')).toBeVisible();
  await context.setOffline(false);

  await app.pressButtons('Link Dropbox', 'Use another account', 'Upload');

  await expectPendingCount(app, 0);
});

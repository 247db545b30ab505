import { expect, test } from '../support/fixtures';

test('the composer gets the recipient, the subject and the named PDF', async ({ app, page }) => {
  await page.clock.setSystemTime('2027-01-08T12:00:00+01:00');
  await app.openSignedReceipt();

  await app.pressButtons('E-mail');

  await expect(page.getByRole('dialog').getByRole('paragraph')).toHaveText([
    'To: belege@kanzlei.example',
    'Subject: Bewirtungsbeleg 05.01.2027 Brasserie am Ring',
    /^Guten Tag/,
    'Bewirtung_2027-01-05_brasserie-am-ring.pdf',
  ]);
});

for (const [channel, dialogButton] of [
  ['E-mail', 'Send'],
  ['Print', 'Print'],
]) {
  test(`"${channel}" adds a done dispatch and makes the receipt sent`, async ({ app, page }) => {
    await app.openSignedReceipt();

    await app.pressButtons(channel);
    await page.getByRole('dialog').getByRole('button', { name: dialogButton }).click();

    await expect(app.getHistoryRows()).toHaveText([new RegExp(`${channel}.*Done`)]);
    await expect(app.getText('Sent')).toBeVisible();
  });
}

test('sending again adds a second dispatch', async ({ app }) => {
  await app.openApp({ seed: 'sample' });

  await app.pressButtons(/^Trattoria/, 'E-mail', 'Send');

  await expect(app.getHistoryRows()).toHaveText([/E-mail.*Done/, /E-mail.*Done/]);
});

test('without a mail account the share sheet is offered', async ({ app }) => {
  await app.openSignedReceipt({ mail: 'unavailable' });
  await app.pressButtons('E-mail');
  await expect(app.getText('No mail account set up')).toBeVisible();

  await app.pressButtons('Share', 'Close', 'Yes, sent');

  await expect(app.getHistoryRows()).toHaveText([/Share.*Done/]);
});

test("two taps from the list open the composer with the month's unsent PDF", async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime('2027-01-08T12:00:00+01:00');
  await app.openApp({ seed: 'sample' });

  await app.pressButtons('Send January 2027', 'E-mail');

  await expect(page.getByRole('link')).toHaveText(['Bewirtung_2027-01-05_brasserie-am-ring.pdf']);
});

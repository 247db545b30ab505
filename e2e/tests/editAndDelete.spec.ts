import { expect, test } from '../support/fixtures';

async function listReceiptFiles(device, receiptId) {
  return (await device.listFiles()).filter((path) => path.includes(receiptId));
}

test('editing a sent receipt clears signature and PDF and keeps the history', async ({
  app,
  device,
}) => {
  await app.openApp({ seed: 'sample' });
  await app.pressButtons(/^Trattoria/, 'Edit');
  await expect(app.getText(/signature will be removed/)).toBeVisible();

  await app.pressButtons('Edit');

  await expect(app.getField('Place name')).toHaveValue('Trattoria da Lucia');
  const receipt = await device.readLatestReceipt();
  expect(receipt).toMatchObject({ status: 'draft', currentRevisionId: null });
  await expect(app.getHistoryRows()).toHaveText([/E-mail · Version 1.*Done/]);
});

test('signing again gives revision 2', async ({ app, device }) => {
  await app.openApp({ seed: 'sample' });
  await app.pressButtons(/^Trattoria/);
  await app.pressAndConfirm('Edit');
  await app.getField('Tip').fill('20');

  await app.signReceipt();

  expect((await device.readLatestPdf()).text).toMatch(
    /Fassung 2, ersetzt die Fassung vom.*Geändert: Trinkgeld.*206,40 €/,
  );
  await expect(app.getHistoryRows()).toHaveText([/E-mail.*Version 1/]);
});

for (const [status, placeName] of [
  ['sent', 'Trattoria da Lucia'],
  ['complete', 'Zum Goldenen Hirschen'],
]) {
  test(`deleting a ${status} receipt removes its row and only its files`, async ({
    app,
    device,
  }) => {
    await app.openApp({ seed: 'sample' });
    const [{ id }] = await device.querySql('SELECT id FROM receipts WHERE placeName = ?', [
      placeName,
    ]);
    expect(await listReceiptFiles(device, id)).not.toEqual([]);
    const otherFiles = (await device.listFiles()).filter((path) => !path.includes(id));
    await app.pressButtons(new RegExp(`^${placeName}`), 'Delete');
    await expect(app.getText(/Copies in your Dropbox are kept/)).toBeVisible();

    await app.pressButtons('Delete');

    await expect(app.getReceiptRows()).toHaveCount(4);
    await expect(app.getText(placeName)).toBeHidden();
    expect(await device.listFiles()).toEqual(otherFiles);
  });
}

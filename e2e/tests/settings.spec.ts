import { expect, test } from '../support/fixtures';

async function openSettings(app, options = {}) {
  await app.openApp({ language: 'de', ...options });
  await app.pressTabs(app.strings.settings.title);
}

async function changeSetting(app, name, value) {
  const { common, fields, settings } = app.strings;
  await app.pressButtons(new RegExp(`^${settings[name].label},`));
  await app.getField(fields[name]).fill(value);
  await app.pressButtons(common.save);
}

test('the host is prefilled on a new receipt', async ({ app }) => {
  await openSettings(app);
  await expect(app.getText(app.strings.settings.notSet)).toHaveCount(3);
  await changeSetting(app, 'hostName', 'Jonas Weber');
  await changeSetting(app, 'hostCompany', 'Weber Consulting');

  await app.pressButtons(app.strings.receipts.new);

  await expect(app.getButton(/, Jonas Weber, Weber Consulting$/)).toBeVisible();
});

for (const [name, value, messageKey] of [
  ['defaultEmail', 'belege@kanzlei', 'emailInvalid'],
  ['dropboxFolder', 'Belege: 2027', 'folderInvalid'],
]) {
  test(`an invalid ${name} gets a message and stays in its field`, async ({ app }) => {
    await openSettings(app);
    await app.pressButtons(app.strings.dropbox.unlinked.action, 'Allow');

    await changeSetting(app, name, value);

    await expect(app.getAlerts()).toContainText(app.strings.validation[messageKey]);
    await expect(app.getField(app.strings.fields[name])).toHaveValue(value);
  });
}

test('a build without a Dropbox key says so', async ({ app }) => {
  await openSettings(app, { dropbox: 'unavailable' });

  await expect(app.getText(app.strings.dropbox.unavailableTitle)).toBeVisible();
});

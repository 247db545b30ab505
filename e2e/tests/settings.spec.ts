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

test('a build without a Dropbox key says so', async ({ app }) => {
  await openSettings(app, { dropbox: 'unavailable' });

  await expect(app.getText(app.strings.dropbox.unavailableTitle)).toBeVisible();
});

import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/fixtures';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'searchbox', 'slider', 'tab', 'textbox'];

const SCREENS = {
  receipts: (app) => app.getReceiptRows().first().waitFor(),
  favourites: (app) => app.openFavourites('person'),
  settings: (app) => app.pressTabs('Settings'),
  'new receipt with messages': (app) => app.pressButtons('New receipt', 'Check & sign'),
  'complete receipt': (app) => app.pressButtons(/^Zum Goldenen/),
  'guest form': (app) => app.pressButtons('New receipt', 'Add manually'),
  'guest picker': (app) => app.pressButtons(/^Zum Goldenen/, 'From favourites'),
  camera: (app) => app.pressButtons('New receipt', 'Photograph the bill'),
  crop: (app) => app.pressButtons(/^Zum Goldenen/, 'View page 1', 'Crop'),
  month: (app) => app.pressButtons(/^Send /),
  signature: (app) => app.pressButtons(/^Zum Goldenen/, 'Check & sign'),
  detail: (app) => app.pressButtons(/^Trattoria/, 'E-mail', 'Cancel'),
  confirmation: (app) => app.pressButtons(/^Trattoria/, 'Delete'),
};

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function listSmallControls(page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, locator) =>
    all.or(locator),
  );
  const sizes = await controls.evaluateAll((elements) =>
    elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
      ariaLabel,
      size: Math.min(offsetWidth, offsetHeight),
    })),
  );
  expect(sizes).not.toEqual([]);
  return sizes.filter(({ size }) => size < MIN_TARGET_SIZE);
}

for (const [name, openScreen] of Object.entries(SCREENS)) {
  test(`${name} has no accessibility finding`, async ({ app, page }) => {
    await app.openApp({ seed: 'sample' });
    await openScreen(app);
    await app.waitForStableScreen();

    expect([...(await listSeriousViolations(page)), ...(await listSmallControls(page))]).toEqual(
      [],
    );
  });
}

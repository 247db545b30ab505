import { createI18n } from '@/i18n/createI18n';

import { AppDriver } from '../support/AppDriver';
import { uncheckedTest } from '../support/fixtures';

export const SAMPLE = { seed: 'sample' };

/**
 * Adds `saveScreenshot`, `t` for the texts of the project's language, and the safe areas of a
 * device with the size of the viewport.
 */
export const test = uncheckedTest.extend({
  app: ({ page, locale }, provide) => provide(new AppDriver(page, locale.slice(0, 2))),
  t: ({ locale }, provide) => provide(createI18n(locale.slice(0, 2)).t),

  async saveScreenshot({ app, page, context, viewport: { width } }, provide, { project }) {
    const insets = width === 320 ? { top: 20 } : { top: width < 768 ? 47 : 24, bottom: 24 };
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.clock.setSystemTime('2027-01-08T09:41:00+01:00');

    await provide(async (name, centredControl?) => {
      await centredControl?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await app.waitForStableScreen();
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    });
  },
});

/** Matches a row by the start of its accessible name. */
export function matchPrefix(text) {
  return new RegExp(`^${text}`);
}

import { uncheckedTest } from '../support/fixtures';

const SETTLE_TIME_MS = 500;

/** Adds `saveScreenshot`, and the safe areas of a device with the size of the viewport. */
export const test = uncheckedTest.extend({
  async saveScreenshot({ page, context, viewport }, provide) {
    const { width, height } = viewport;
    const insets = width === 320 ? { top: 20 } : { top: width < 768 ? 47 : 24, bottom: 24 };
    await (
      await context.newCDPSession(page)
    ).send('Emulation.setSafeAreaInsetsOverride', { insets });

    await provide(async (name) => {
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({ path: `screenshots/${width}x${height}/${name}.png` });
    });
  },
});

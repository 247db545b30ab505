import { uncheckedTest } from '../support/fixtures';

/** Adds `saveScreenshot`, and the safe areas of a device with the size of the viewport. */
export const test = uncheckedTest.extend({
  async saveScreenshot({ app, page, context, viewport }, provide) {
    const { width, height } = viewport;
    const insets = width === 320 ? { top: 20 } : { top: width < 768 ? 47 : 24, bottom: 24 };
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await provide(async (name) => {
      await app.waitForStableScreen();
      await page.screenshot({ path: `screenshots/${width}x${height}/${name}.png` });
    });
  },
});

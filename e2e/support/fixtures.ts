import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { DeviceDriver } from './DeviceDriver';

export { expect };

export const uncheckedTest = baseTest.extend<{ app: AppDriver; device: DeviceDriver }>({
  app: ({ page }, provide) => provide(new AppDriver(page)),
  // Automatic, because it must be attached before a hook opens the app.
  device: [async ({ page }, provide) => provide(await DeviceDriver.attachTo(page)), { auto: true }],
});

/** Fails if the page logs an error or throws. */
export const test = uncheckedTest.extend({
  async page({ page }, provide) {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.stack));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

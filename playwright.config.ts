import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/server/chromium';

/** Set PREVIEW_URL to test against a preview that is already running. */
const PREVIEW_URL = process.env.PREVIEW_URL;

export function createConfig({ port, isProduction }: { port: number; isProduction: boolean }) {
  const baseURL = PREVIEW_URL ?? `http://localhost:${port}`;
  return defineConfig({
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
      baseURL,
      launchOptions: getChromiumLaunchOptions(),
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/Berlin',
      contextOptions: { reducedMotion: 'reduce' },
      actionTimeout: 30_000,
    },
    webServer: {
      command: `npm run dev -- --port ${port} ${isProduction ? '--no-dev --minify' : ''}`,
      // Requesting the bundle makes Metro build it before the first test starts.
      url: `${baseURL}/dev/index.tsx.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
      reuseExistingServer: Boolean(PREVIEW_URL),
      timeout: 300_000,
      env: {
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  });
}

export default defineConfig(createConfig({ port: 8181, isProduction: false }), {
  testDir: 'e2e/tests',
});

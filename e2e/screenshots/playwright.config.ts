import { defineConfig } from '@playwright/test';

import { createConfig } from '../../playwright.config';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 834, height: 1194 },
  { width: 1194, height: 834 },
];

export default defineConfig(createConfig({ port: 8183, isProduction: false }), {
  projects: VIEWPORTS.flatMap((viewport) =>
    ['de-DE', 'en-GB'].map((locale) => ({
      name: `${viewport.width}x${viewport.height}-${locale.slice(0, 2)}`,
      use: { viewport, locale, deviceScaleFactor: 2 },
    })),
  ),
});

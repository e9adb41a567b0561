import { defineConfig } from '@playwright/test';

import { createBaseConfig } from '../e2e/support/baseConfig';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const variants = VIEWPORTS.flatMap((viewport) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    ['en', 'fr'].map((locale) => ({
      name: `${colorScheme}-${locale}-${viewport.width}`,
      use: { colorScheme, locale, viewport, deviceScaleFactor: 2 },
    })),
  ),
);

export default defineConfig({
  ...createBaseConfig({ isSeeded: true }),
  projects: [...variants, { name: 'large-text', use: { locale: 'en', fontScale: 2 } }],
});

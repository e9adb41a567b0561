import { defineConfig } from '@playwright/test';

import { DESKTOP_VIEWPORT } from '../e2e/support/backOffice';
import { createBaseConfig } from '../e2e/support/baseConfig';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const variants = VIEWPORTS.flatMap((viewport) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    ['en', 'fr'].map((locale) => ({
      name: `${colorScheme}-${locale}-${viewport.width}`,
      use: {
        colorScheme,
        locale,
        viewport,
        deviceScaleFactor: 2,
        runsAxe: locale === 'en' && viewport === VIEWPORTS[0],
      },
    })),
  ),
);

const BACK_OFFICE_SPEC = 'backOffice.spec.ts';

const backOfficeVariants = [DESKTOP_VIEWPORT, VIEWPORTS[1]].flatMap((viewport) =>
  ['light', 'dark'].map((colorScheme) => ({
    name: `back-office-${colorScheme}-${viewport.width}`,
    testMatch: BACK_OFFICE_SPEC,
    testIgnore: [],
    use: { colorScheme, viewport },
  })),
);

export default defineConfig({
  ...createBaseConfig({ isSeeded: true }),
  // Captures leave the seeded sites unchanged, so they can run in parallel.
  workers: '75%',
  fullyParallel: true,
  testIgnore: BACK_OFFICE_SPEC,
  projects: [
    ...variants,
    ...backOfficeVariants,
    { name: 'large-text', use: { locale: 'en', fontScale: 2 } },
  ],
});

import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as base, type Page } from '@playwright/test';

import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { i18n } from '@/locales/i18n';
import { PROJECT_DIRECTORY } from '@dev/scripts/localStack';

import { reportFontScale, scaleTexts } from './fontScale';
import { listSmallTargets } from './touchTargets';
import { APP_URL, stack } from '../../e2e/support/stack';

const TRANSITION_TIMEOUT_MS = 700;
const NOTCHED_INSETS = { top: 47, bottom: 34 };
const CLASSIC_INSETS = { top: 20, bottom: 0 };

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Runs in the page. The preview downloads its tiles and markers, which a phone has at once. */
function areMapsDrawn() {
  return [...document.querySelectorAll('.leaflet-container')]
    .filter((map) => map.checkVisibility())
    .every(
      (map) =>
        map.querySelector('.leaflet-tile-loaded') &&
        [...map.querySelectorAll('img')].every(({ complete }) => complete),
    );
}

export const test = base.extend({
  fontScale: [1, { option: true }],
  runsAxe: [false, { option: true }],

  /** Translates a key into the project's language. */
  t: ({ locale }, provide) => provide(i18n.getFixedT(locale)),

  /** Returns the seeded site whose name contains the argument. */
  findSite: ({ request }, provide) =>
    provide(async (name: string) => {
      const sites = await (await request.get(`${stack.apiUrl}/sites`)).json();
      return sites.find((site) => site.name.includes(name));
    }),

  /** Writes screenshots/PROJECT/NAME.png, measures the app's touch targets and may run axe. */
  captureScreen: async ({ page, viewport, fontScale, runsAxe }, provide, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: viewport.height > 800 ? NOTCHED_INSETS : CLASSIC_INSETS,
    });

    if (fontScale !== 1) await reportFontScale(page, fontScale);

    await provide(async (name: string, { fullPage = false } = {}) => {
      if (fontScale !== 1) {
        await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
        await page.evaluate(scaleTexts, fontScale);
      }
      await page.waitForFunction(areMapsDrawn);
      await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
      await page.screenshot({
        fullPage,
        path: path.join(PROJECT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      });
      if (page.url().startsWith(APP_URL)) {
        expect.soft(await page.evaluate(listSmallTargets, TOUCH_TARGET_SIZE), name).toEqual([]);
      }
      if (runsAxe) expect.soft(await listSeriousViolations(page), name).toEqual([]);
    });
  },
});

import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as base } from '@playwright/test';

import { i18n } from '@/locales/i18n';
import { PROJECT_DIRECTORY } from '@dev/scripts/localStack';

import { stack } from '../../e2e/support/stack';

const TRANSITION_TIMEOUT_MS = 700;
const NOTCHED_INSETS = { top: 47, bottom: 34 };
const CLASSIC_INSETS = { top: 20, bottom: 0 };

/** Runs in the page. A browser has no system text size, so this scales the style sheet's fonts. */
function scaleFonts(fontScale: number) {
  const { sheet } = document.getElementById('react-native-stylesheet');
  for (const { style } of sheet.cssRules) {
    for (const property of ['font-size', 'line-height']) {
      const value = style?.getPropertyValue(property);
      if (value?.endsWith('px')) style.setProperty(property, `calc(${value} * ${fontScale})`);
    }
  }
}

export const test = base.extend({
  fontScale: [1, { option: true }],

  /** Translates a key into the project's language. */
  t: ({ locale }, provide) => provide(i18n.getFixedT(locale)),

  /** Returns the seeded site whose name contains the argument. */
  findSite: ({ request }, provide) =>
    provide(async (name: string) => {
      const sites = await (await request.get(`${stack.apiUrl}/sites`)).json();
      return sites.find((site) => site.name.includes(name));
    }),

  /** Writes screenshots/PROJECT/NAME.png and checks the same state with axe. */
  captureScreen: async ({ page, viewport, fontScale }, provide, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: viewport.height > 800 ? NOTCHED_INSETS : CLASSIC_INSETS,
    });

    await provide(async (name: string, { fullPage = false } = {}) => {
      if (fontScale !== 1) await page.evaluate(scaleFonts, fontScale);
      await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
      await page.screenshot({
        fullPage,
        path: path.join(PROJECT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(seriousViolations, `axe violations in ${name}`).toEqual([]);
    });
  },
});

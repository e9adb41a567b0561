import { AxeBuilder } from '@axe-core/playwright';

import { DESKTOP_VIEWPORT, insertEditor, signIn } from './support/backOffice';
import { BACK_OFFICE_TOURS } from './support/backOfficeTours';
import { buildInsert, insertAlert, insertSite, runSql } from './support/database';
import { expect, test } from './support/fixtures';
import { stack } from './support/stack';

test.use({ viewport: DESKTOP_VIEWPORT });

test.beforeEach(async ({ page }) => {
  const siteId = insertSite();
  insertAlert({ siteIds: [siteId] });
  runSql(buildInsert('webcams', { site_id: siteId, source_url: `${stack.upstreamsUrl}/a.jpg` }));
  insertEditor();
  await signIn(page);
});

for (const [tourName, runTour] of Object.entries(BACK_OFFICE_TOURS)) {
  test(`axe reports no violation in the back office: ${tourName}`, async ({ page }) => {
    await runTour(page, async (pageName) => {
      await page.waitForLoadState();
      const { violations } = await new AxeBuilder({ page }).analyze();
      const descriptions = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(descriptions, `axe violations in ${pageName}`).toEqual([]);
    });
  });
}

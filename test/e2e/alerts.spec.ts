import { openApp, openTab } from './support/app';
import { insertAlert, insertSite } from './support/database';
import { expect, test } from './support/fixtures';

test('an alert committed by another process appears in the open list', async ({ page }) => {
  const siteId = insertSite();
  await openApp(page);
  await openTab(page, 'Alerts');
  await expect(page.getByText('No alerts in force')).toBeVisible();

  insertAlert({ siteIds: [siteId], title: 'Landslide below the bridge' });

  await expect(page.getByText('Landslide below the bridge')).toBeVisible();
});

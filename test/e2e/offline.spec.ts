import type { Page } from '@playwright/test';

import { HOUR_MS } from '@/domain/time';

import { getMarker, openApp, openTab, relaunchOffline } from './support/app';
import { insertAlert, insertSite } from './support/database';
import { expect, test } from './support/fixtures';

/** Leaves the app offline with a cached green marker, on a clock that the test controls. */
async function openGoodSiteOffline(page: Page) {
  await page.clock.install();
  await openApp(page);
  await expect(getMarker(page, 'Good')).toBeVisible();
  await relaunchOffline(page);
  await expect(getMarker(page, 'Good')).toBeVisible();
}

test('acceptance 9: a relaunch offline shows cached ratings and disables routing', async ({
  page,
}) => {
  insertSite({ parking_lat: 45.093, parking_lon: 1.941 });
  await openApp(page);
  await expect(getMarker(page, 'Good')).toBeVisible();

  await relaunchOffline(page);

  await expect(page.getByText(/^Offline – data from \d\d:\d\d$/)).toBeVisible();
  await getMarker(page, 'Good').click();
  await page.getByText('La Dordogne à Argentat').click();
  await openTab(page, 'Access');
  await expect(page.getByRole('button', { name: 'Route from me' })).toBeDisabled();
});

test('a green marker turns grey offline once its reading passes 6 hours', async ({ page }) => {
  insertSite({ readings: [{ measure: 'FLOW', value: 12.3, hourOffset: -5.5 }] });
  await openGoodSiteOffline(page);

  await page.clock.fastForward(HOUR_MS);

  await expect(getMarker(page, 'No recent data')).toBeVisible();
});

test('a cached release changes the rating when it starts offline', async ({ page }) => {
  insertAlert({ siteIds: [insertSite()], type: 'RELEASE', startHourOffset: 0.5 });
  await openGoodSiteOffline(page);

  await page.clock.fastForward(HOUR_MS);

  await expect(getMarker(page, 'Caution, Alert in force')).toBeVisible();
});

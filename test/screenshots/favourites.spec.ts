import type { Page } from '@playwright/test';

import { test } from './support/fixtures';
import { LONG_NAME, storeState, stubResponse } from './support/states';
import { openApp, openTab, relaunchOffline } from '../e2e/support/app';

const SITE_NAMES = ['Argentat', 'Beaulieu', 'Sainte-Eulalie', 'Vic-sur-Cère', 'Vassivière'];

function storeFavourites(page: Page, siteIds: string[], overflowSiteIds: string[] = []) {
  const favourites = siteIds.map((siteId) => ({ siteId, addedAt: new Date() }));
  return storeState(page, 'favourites', { favourites, overflowSiteIds });
}

test('favourites loaded, dragged and offline', async ({ page, t, findSite, captureScreen }) => {
  const sites = await Promise.all(SITE_NAMES.map(findSite));
  await storeFavourites(
    page,
    sites.map(({ id }) => id),
  );
  await openApp(page);
  await openTab(page, t('favourites.title'));
  await page
    .getByTestId('sparkline')
    .nth(sites.length - 1)
    .waitFor();
  await captureScreen('favourites-loaded');

  await page.getByTestId('drag-handle').first().hover();
  await page.mouse.down();
  await captureScreen('favourites-dragged');
  await page.mouse.up();

  await relaunchOffline(page);
  await openTab(page, t('favourites.title'));
  await captureScreen('favourites-offline');
});

test('favourites left out, and a long name', async ({ page, t, findSite, captureScreen }) => {
  const [first, second, ...otherSites] = await Promise.all(SITE_NAMES.map(findSite));
  await stubResponse(page, '/sites', [first, { ...second, name: LONG_NAME }, ...otherSites]);
  await storeFavourites(
    page,
    [second.id, first.id],
    otherSites.map(({ id }) => id),
  );
  await openApp(page);
  await openTab(page, t('favourites.title'));
  await page.getByText(LONG_NAME).waitFor();
  await captureScreen('favourites-overflow');

  await page.getByRole('button', { name: t('favourites.overflow.dismiss') }).click();
  await captureScreen('favourites-long-name');
});

test('favourites empty', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await openTab(page, t('favourites.title'));
  await captureScreen('favourites-empty');
});

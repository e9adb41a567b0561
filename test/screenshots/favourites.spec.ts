import type { Page } from '@playwright/test';

import { test } from './support/fixtures';
import { blockApi, openApp, openTab, relaunchOffline, stallApi } from '../e2e/support/app';
import { stack } from '../e2e/support/stack';

const SITE_NAMES = ['Argentat', 'Beaulieu', 'Sainte-Eulalie', 'Vic-sur-Cère', 'Vassivière'];
const LONG_NAME = 'La Dordogne à Beaulieu-sur-Dordogne, digue des Aubarèdes sud';

function storeFavourites(page: Page, siteIds: string[], overflowSiteIds: string[] = []) {
  const favourites = siteIds.map((siteId) => ({ siteId, addedAt: new Date() }));
  const entry = JSON.stringify({ version: 1, state: { favourites, overflowSiteIds } });
  return page.addInitScript((value) => localStorage.setItem('limni.favourites', value), entry);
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
  const json = [first, { ...second, name: LONG_NAME }, ...otherSites];
  await page.route(`${stack.apiUrl}/sites`, (route) => route.fulfill({ json }));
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

for (const [state, interceptApi] of Object.entries({ loading: stallApi, error: blockApi })) {
  test(`favourites ${state}`, async ({ page, t, captureScreen }) => {
    await storeFavourites(page, ['uncached-site']);
    await interceptApi(page);
    await openApp(page);
    await openTab(page, t('favourites.title'));
    await captureScreen(`favourites-${state}`);
  });
}

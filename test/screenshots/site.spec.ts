import type { Page } from '@playwright/test';

import { test as base } from './support/fixtures';
import { LONG_NAME, stubResponse } from './support/states';
import { blockApi, followSiteLink, openSite, relaunchOffline, stallApi } from '../e2e/support/app';
import { stack } from '../e2e/support/stack';

const TABS = ['Now', 'Ranges', 'History', 'Info', 'Access', 'Weather'];
const FETCHING_TABS = ['History', 'Weather', 'Webcam'];
const SITE_PATHS = ['/readings?', '/weather', '/webcams'];
const PAGE_TRANSITION_MS = 500;
/** A thin band, a gap, long labels and an open upper end. */
const IRREGULAR_BANDS = [
  { min: 10, max: 10.2, rating: 'NOT_PRACTICABLE', label: 'Too low' },
  { min: 10.2, max: 20, rating: 'GOOD', label: 'Ideal for beginners, families and open canoes' },
  { min: 60, max: 61, rating: 'CAUTION', label: '' },
  {
    min: 61,
    max: null,
    rating: 'NOT_PRACTICABLE',
    label: 'Too high: dangerous stopper below the weir at the old mill',
  },
];

const test = base.extend({
  /** Opens the seeded site whose name contains the argument, launching the app if needed. */
  showSite: ({ page, findSite }, provide) =>
    provide(async (name: string) => {
      const site = await findSite(name);
      if (page.url() === 'about:blank') await openSite(page, site.id);
      else await followSiteLink(page, site.id);
      await page.getByRole('heading', { name: site.name }).waitFor();
    }),

  openSiteTab: ({ page, t }, provide) =>
    provide(async (tab: string) => {
      await page.getByRole('tab', { name: t(`site.tabs.${tab}`) }).click();
      // A click during the transition would scroll the pager to its target, and leave it there.
      await page.waitForTimeout(PAGE_TRANSITION_MS);
    }),

  /** Captures each of `tabs` as PREFIX-TAB. */
  captureTabs: ({ openSiteTab, captureScreen }, provide) =>
    provide(async (prefix: string, tabs: string[]) => {
      for (const tab of tabs) {
        await openSiteTab(tab);
        await captureScreen(`${prefix}-${tab.toLowerCase()}`);
      }
    }),
});

test.slow();

function pressFirstButton(page: Page, name: string) {
  return page.getByRole('button', { name }).first().click();
}

function failRequests(page: Page, path: string, status: number, code: string) {
  return page.route(
    (url) => url.href.startsWith(stack.apiUrl + path),
    (route) => route.fulfill({ status, json: { code, message: code } }),
  );
}

test('site river, then offline', async ({ page, t, showSite, captureTabs }) => {
  await showSite('Argentat');
  await captureTabs('site-river', [...TABS, 'Webcam']);

  await relaunchOffline(page);
  await pressFirstButton(page, t('common.dismissMessage'));
  await showSite('Argentat');
  await captureTabs('site-offline', [...TABS, 'Webcam']);
});

test('site lake and bare', async ({ showSite, captureTabs }) => {
  await showSite('Vassivière');
  await captureTabs('site-lake', ['Now', 'Ranges', 'History', 'Info']);
  await showSite('Serverette');
  await captureTabs('site-bare', TABS);
});

test('site hazards', async ({ showSite, captureTabs }) => {
  const siteNames = {
    closure: 'Sainte-Eulalie',
    stale: 'Peyrissac',
    expired: 'Vic-sur-Cère',
    gap: 'Beaulieu',
    'level-only': 'Espalion',
  };
  for (const [state, name] of Object.entries(siteNames)) {
    await showSite(name);
    await captureTabs(`site-${state}`, ['Now', 'Ranges', 'History']);
  }
});

test('site interactions', async ({ page, t, showSite, openSiteTab, captureScreen }) => {
  await showSite('Argentat');
  await pressFirstButton(page, t('conditions.activity.CANOE_KAYAK'));
  await captureScreen('rating-guide');
  await pressFirstButton(page, t('common.back'));

  await openSiteTab('History');
  await page.getByRole('radio', { name: t('site.history.period.30d') }).click();
  await page.getByTestId('history-line').waitFor();
  await captureScreen('site-history-30d');
  await page.getByRole('radio', { name: t('site.history.period.7d') }).click();
  await page.getByRole('img', { name: t('site.history.lowest') }).hover();
  await page.mouse.down();
  await captureScreen('site-history-scrub');
  await page.mouse.up();

  await openSiteTab('Info');
  await pressFirstButton(page, t('site.info.photo', { number: 1, total: 4 }));
  await captureScreen('image-viewer');
  await page.mouse.dblclick(160, 300, { delay: 40 });
  await captureScreen('image-viewer-zoomed');
});

test('site directions', async ({ page, t, showSite, openSiteTab, captureScreen }) => {
  await showSite('Argentat');
  await openSiteTab('Access');
  await pressFirstButton(page, t('site.access.routeFromMe'));
  await page.getByText(t('directions.chooseStartTitle')).waitFor();
  await captureScreen('directions-location-denied');

  await pressFirstButton(page, t('directions.searchStart'));
  await page.getByRole('searchbox').fill('Tulle');
  await captureScreen('directions-search');
  await pressFirstButton(page, 'Tulle');
  await page.getByText(t('directions.credit')).waitFor();
  await captureScreen('directions-route');

  await failRequests(page, '/route', 404, 'NO_ROUTE');
  await pressFirstButton(page, t('directions.changeStart'));
  await page.mouse.click(280, 150);
  await captureScreen('directions-no-route');

  await failRequests(page, '/route', 502, 'UPSTREAM_UNAVAILABLE');
  await page.mouse.click(30, 200);
  await captureScreen('directions-unavailable');

  await stallApi(page, '/route');
  await pressFirstButton(page, t('common.retry'));
  await captureScreen('directions-loading');
});

test('site tabs loading', async ({ page, showSite, captureTabs }) => {
  for (const path of SITE_PATHS) await stallApi(page, path);
  await showSite('Argentat');
  await captureTabs('site-loading', FETCHING_TABS);
});

test('site tabs error', async ({ page, showSite, captureTabs }) => {
  for (const path of SITE_PATHS) await failRequests(page, path, 502, 'UPSTREAM_UNAVAILABLE');
  await showSite('Argentat');
  await captureTabs('site-error', FETCHING_TABS);
});

test('site with a long name, rising fast', async ({ page, findSite, captureTabs }) => {
  const site = { ...(await findSite('Argentat')), name: LONG_NAME };
  await stubResponse(page, '/sites', [site]);
  const readings = await (await page.request.get(`${stack.apiUrl}/readings/latest`)).json();
  const risingReadings = readings.map((reading) => ({ ...reading, hourlyChange: 0.32 }));
  await stubResponse(page, '/readings/latest', risingReadings);
  await openSite(page, site.id);
  await captureTabs('site-long-name', ['Now', 'History']);
});

test('site with irregular bands', async ({ page, findSite, showSite, captureTabs }) => {
  const { id: siteId } = await findSite('Beaulieu');
  const threshold = { siteId, activity: 'CANOE_KAYAK', measure: 'FLOW', bands: IRREGULAR_BANDS };
  await stubResponse(page, '/thresholds', [threshold]);
  await showSite('Beaulieu');
  await captureTabs('site-irregular-bands', ['Now', 'Ranges', 'History']);
});

test('site missing', async ({ page, t, captureScreen }) => {
  await openSite(page, 'deleted');
  await page.getByText(t('site.notFound.title')).waitFor();
  await captureScreen('site-not-found');

  await blockApi(page);
  await followSiteLink(page, 'unreachable');
  await captureScreen('site-error');

  await stallApi(page);
  await followSiteLink(page, 'pending');
  await captureScreen('site-loading');
});

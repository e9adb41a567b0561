import { test } from './support/fixtures';
import { LONG_NAME, scrollToText, stubResponse } from './support/states';
import { openApp, openTab, relaunchOffline } from '../e2e/support/app';
import { buildAlert, buildSite } from '../factories';

test('alerts loaded, filtered and offline', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await openTab(page, t('alerts.title'));
  await page.getByText(t('alerts.type.CLOSURE'), { exact: true }).hover();
  await captureScreen('alerts-loaded');

  // The list mounts a row only when it nears the viewport.
  while (!(await page.getByText(t('alerts.upcoming')).isVisible())) await page.mouse.wheel(0, 200);
  await scrollToText(page, t('alerts.upcoming'));
  await captureScreen('alerts-upcoming');

  await page.getByRole('radio', { name: t('alerts.filterFavourites') }).click();
  await captureScreen('alerts-no-favourites');

  await relaunchOffline(page);
  await openTab(page, t('alerts.title'));
  await captureScreen('alerts-offline');
});

test('alerts empty', async ({ page, t, captureScreen }) => {
  await stubResponse(page, '/alerts', []);
  await openApp(page);
  await openTab(page, t('alerts.title'));
  await captureScreen('alerts-empty');
});

test('alert on many sites, one with a long name', async ({ page, t, captureScreen }) => {
  const names = [LONG_NAME, 'Lac de Neuvic', 'Le Lot à Espalion', 'Lac du Chastang', 'Vassivière'];
  const sites = names.map((name, index) => buildSite({ id: `site-${index}`, name }));
  const siteIds = sites.map(({ id }) => id);
  await stubResponse(page, '/sites', sites);
  await stubResponse(page, '/alerts', [
    buildAlert({ siteIds, startsAt: new Date().toISOString() }),
  ]);
  await openApp(page);
  await openTab(page, t('alerts.title'));
  await captureScreen('alerts-long-name');
});

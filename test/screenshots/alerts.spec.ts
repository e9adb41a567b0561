import { test } from './support/fixtures';
import {
  blockApi,
  launchApp,
  openApp,
  openTab,
  relaunchOffline,
  stallApi,
} from '../e2e/support/app';
import { stack } from '../e2e/support/stack';

test('safety notice', async ({ page, t, captureScreen }) => {
  await launchApp(page);
  await page.getByText(t('disclaimer.title')).waitFor();
  await captureScreen('disclaimer');
});

test('alerts loaded, filtered and offline', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await openTab(page, t('alerts.title'));
  await page.getByText(t('alerts.upcoming')).waitFor();
  await captureScreen('alerts-loaded');

  await page.getByText(t('alerts.upcoming')).evaluate((heading) => heading.scrollIntoView());
  await captureScreen('alerts-upcoming');

  await page.getByRole('radio', { name: t('alerts.filterFavourites') }).click();
  await captureScreen('alerts-no-favourites');

  await relaunchOffline(page);
  await openTab(page, t('alerts.title'));
  await captureScreen('alerts-offline');
});

test('alerts empty', async ({ page, t, captureScreen }) => {
  await page.route(`${stack.apiUrl}/alerts`, (route) => route.fulfill({ json: [] }));
  await openApp(page);
  await openTab(page, t('alerts.title'));
  await captureScreen('alerts-empty');
});

test('alerts loading', async ({ page, t, captureScreen }) => {
  await stallApi(page);
  await openApp(page);
  await openTab(page, t('alerts.title'));
  await captureScreen('alerts-loading');
});

test('alerts error', async ({ page, t, captureScreen }) => {
  await blockApi(page);
  await openApp(page);
  await openTab(page, t('alerts.title'));
  await captureScreen('alerts-error');
});

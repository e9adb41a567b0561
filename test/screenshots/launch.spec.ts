import { test } from './support/fixtures';
import { scrollToText, storeState, UNLOADED_STATES } from './support/states';
import { launchApp, openApp, openTab, pressButton } from '../e2e/support/app';

test('safety notice, first and changed', async ({ page, t, captureScreen }) => {
  await launchApp(page);
  await page.getByText(t('disclaimer.title')).waitFor();
  await captureScreen('disclaimer');

  await storeState(page, 'settings', {
    disclaimerVersionAccepted: 0,
    selectedActivity: 'CANOE_KAYAK',
    theme: 'system',
    language: 'system',
  });
  await page.reload();
  await page.getByText(t('disclaimer.updated')).waitFor();
  await captureScreen('disclaimer-changed');
});

test('recovery from a render error', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await page.getByRole('radio', { name: t('conditions.activity.FISHING') }).waitFor();
  await page.evaluate(() =>
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: undefined }),
  );
  await pressButton(page, t('map.showList'));
  await page.getByText(t('common.crashTitle')).waitFor();
  await captureScreen('recovery');
});

for (const [state, interceptApi] of UNLOADED_STATES) {
  test(`first launch, ${state}`, async ({ page, t, captureScreen }) => {
    const favourites = [{ siteId: 'uncached-site', addedAt: new Date() }];
    await storeState(page, 'favourites', { favourites });
    await interceptApi(page);
    await openApp(page);
    await captureScreen(`map-${state}`);

    await pressButton(page, t('map.showList'));
    await captureScreen(`nearby-${state}`);

    await pressButton(page, t('search.placeholder'));
    await page.getByRole('searchbox').fill('maronne');
    await captureScreen(`search-${state}`);

    await pressButton(page, t('common.back'));
    await openTab(page, t('alerts.title'));
    await captureScreen(`alerts-${state}`);

    await openTab(page, t('favourites.title'));
    await captureScreen(`favourites-${state}`);

    await openTab(page, t('account.title'));
    await pressButton(page, t('about.title'));
    await scrollToText(page, t('about.sources.title'));
    await captureScreen(`about-${state}`);
  });
}

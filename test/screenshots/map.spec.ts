import { test } from './support/fixtures';
import { LONG_NAME, stubResponse } from './support/states';
import { getMarker, openApp, pressButton, relaunchOffline } from '../e2e/support/app';

test('preview cards', async ({ page, t, findSite, captureScreen }) => {
  // These sites are far enough apart to form no cluster on any screen.
  const siteNames = ['Brive', 'Sainte-Eulalie', 'Vic-sur-Cère', 'Sarrans'];
  await stubResponse(page, '/sites', await Promise.all(siteNames.map(findSite)));
  await openApp(page);
  await getMarker(page, 'Brive').click();
  await captureScreen('map-preview');

  await getMarker(page, 'Sainte-Eulalie').dispatchEvent('click');
  await captureScreen('map-preview-closure');

  await getMarker(page, 'Vic-sur-Cère').dispatchEvent('click');
  await captureScreen('map-preview-no-recent-data');

  await page.getByRole('radio', { name: t('conditions.activity.LAUNCH_RAMP') }).click();
  await relaunchOffline(page);
  await getMarker(page, 'Sarrans').dispatchEvent('click');
  await captureScreen('map-offline');
});

test('map location and nearby list', async ({ page, context, t, captureScreen }) => {
  await context.grantPermissions([]);
  await openApp(page);
  await pressButton(page, t('map.locate'));
  await page.getByText(t('location.failure.DENIED')).waitFor();
  await captureScreen('map-location-denied');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45.2658, longitude: 1.7722 });
  await pressButton(page, t('map.locate'));
  await captureScreen('map-located');

  await getMarker(page, t('map.cluster', { count: 2 }))
    .first()
    .dispatchEvent('click');
  await captureScreen('map-cluster-opened');

  await pressButton(page, t('map.showList'));
  await captureScreen('nearby-loaded');

  await page.getByRole('radio', { name: t('nearby.filterPracticable') }).click();
  await captureScreen('nearby-practicable');

  await relaunchOffline(page);
  await pressButton(page, t('map.showList'));
  await captureScreen('nearby-offline');
});

test('map overview and search', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await getMarker(page, 'Saint-Sauves').waitFor();
  await captureScreen('map-loaded');

  await page.getByRole('radio', { name: t('conditions.activity.LAUNCH_RAMP') }).click();
  await captureScreen('map-lakes');

  await pressButton(page, t('search.placeholder'));
  await captureScreen('search-empty');

  await page.getByRole('searchbox').fill('neuvic');
  await captureScreen('search-results');

  await page.getByRole('searchbox').fill('atlantide');
  await captureScreen('search-no-result');

  await page.getByRole('searchbox').fill('annecy');
  await pressButton(page, 'Annecy, Haute-Savoie');
  await captureScreen('map-town-without-sites');
});

test('map with a long name and no reading', async ({ page, t, findSite, captureScreen }) => {
  const site = { ...(await findSite('Laroquebrou')), name: LONG_NAME };
  await stubResponse(page, '/sites', [site]);
  await stubResponse(page, '/readings/latest', []);
  await openApp(page);
  await getMarker(page, LONG_NAME).click();
  await captureScreen('map-preview-long-name');

  await pressButton(page, t('map.showList'));
  await captureScreen('nearby-long-name');

  await page.getByRole('radio', { name: t('nearby.filterPracticable') }).click();
  await captureScreen('nearby-none-practicable');

  await page.getByRole('radio', { name: t('conditions.activity.LAUNCH_RAMP') }).click();
  await captureScreen('nearby-empty');

  await pressButton(page, t('map.showMap'));
  await captureScreen('map-empty');
});

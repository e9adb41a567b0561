import { test } from './support/fixtures';
import {
  blockApi,
  openApp,
  relaunchOffline,
  stallApi,
  getMarker,
  pressButton,
} from '../e2e/support/app';
import { stack } from '../e2e/support/stack';

const LONG_NAME = 'La Dordogne à Saint-Sauves-d’Auvergne, passerelle du camping';

test('map and preview card', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await getMarker(page, 'La Maronne à Sainte-Eulalie').waitFor();
  await captureScreen('map-loaded');

  await getMarker(page, 'La Corrèze à Brive').click();
  await captureScreen('map-preview');

  await getMarker(page, 'La Maronne à Sainte-Eulalie').dispatchEvent('click');
  await captureScreen('map-preview-closure');

  await getMarker(page, 'La Cère à Vic').dispatchEvent('click');
  await captureScreen('map-preview-no-recent-data');

  await page.getByRole('radio', { name: t('conditions.activity.LAUNCH_RAMP') }).click();
  await captureScreen('map-lakes');

  await relaunchOffline(page);
  await getMarker(page, 'Lac de Sarrans').dispatchEvent('click');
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

test('map search', async ({ page, t, captureScreen }) => {
  await openApp(page);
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
  await page.route(`${stack.apiUrl}/sites`, (route) => route.fulfill({ json: [site] }));
  await page.route(`${stack.apiUrl}/readings/latest`, (route) => route.fulfill({ json: [] }));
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

for (const [state, breakApi] of [
  ['loading', stallApi],
  ['error', blockApi],
] as const) {
  test(`map ${state}`, async ({ page, t, captureScreen }) => {
    await breakApi(page);
    await openApp(page);
    await captureScreen(`map-${state}`);

    await pressButton(page, t('map.showList'));
    await captureScreen(`nearby-${state}`);
  });
}

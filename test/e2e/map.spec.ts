import {
  acceptNotice,
  launchApp,
  openApp,
  relaunchOffline,
  getMarker,
  pressButton,
} from './support/app';
import { insertSite } from './support/database';
import { expect, test } from './support/fixtures';

const TULLE = { latitude: 45.2658, longitude: 1.7722 };

test('acceptance 1: the map is reachable only after the notice is accepted', async ({ page }) => {
  insertSite();
  await launchApp(page);
  await expect(page.getByText('Before you go near the water')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Map' })).toHaveCount(0);

  await acceptNotice(page);

  await expect(getMarker(page, 'La Dordogne à Argentat, Good')).toBeInViewport();
});

test('acceptance 3: a 7-hour-old reading gives a grey marker and "No recent data"', async ({
  page,
}) => {
  insertSite({ readings: [{ measure: 'FLOW', value: 12.3, hourOffset: -7 }] });
  await openApp(page);
  const marker = getMarker(page, 'La Dordogne à Argentat, No recent data');
  await expect(marker).toHaveAttribute('src', /unknown/);

  await marker.click();

  await expect(page.getByText('No recent data')).toBeVisible();
});

test('acceptance 5: rafting is labelled "coming soon" and cannot be selected', async ({ page }) => {
  insertSite();
  await openApp(page);
  const rafting = page.getByRole('radio', { name: 'Rafting' });

  // Without `force`, Playwright waits for the chip to be enabled.
  await rafting.click({ force: true });

  await expect(rafting).toContainText('coming soon');
  await expect(rafting).not.toBeChecked();
  await expect(page.getByRole('radio', { name: 'Canoe-kayak' })).toBeChecked();
});

test('the preview card leads to the site', async ({ page }) => {
  insertSite();
  await openApp(page);
  await getMarker(page, 'Argentat').click();

  await page.getByRole('button', { name: /^Open La Dordogne à Argentat/ }).click();

  await expect(page.getByRole('tab', { name: 'Now' })).toBeVisible();
});

test('the snackbar, the card and the selected marker do not overlap', async ({ page }) => {
  insertSite({ lat: 44.3, lon: 2.5 });
  await openApp(page);
  const marker = getMarker(page, 'Argentat');
  await marker.waitFor();
  await relaunchOffline(page);

  await marker.click();

  const locators = [marker, page.getByRole('button', { name: /^Open / }), page.getByRole('alert')];
  await expect(async () => {
    const [markerBox, cardBox, snackbarBox] = await Promise.all(
      locators.map((locator) => locator.boundingBox()),
    );
    expect(markerBox.y + markerBox.height).toBeLessThan(cardBox.y);
    expect(cardBox.y + cardBox.height).toBeLessThan(snackbarBox.y);
  }).toPass();
});

test('two sites at one point can both be opened', async ({ page }) => {
  insertSite({ name: 'Left bank' });
  insertSite({ name: 'Right bank' });
  await openApp(page);

  await getMarker(page, '2 sites').click();

  for (const name of ['Left bank', 'Right bank']) {
    await getMarker(page, name).click();
    await expect(page.getByRole('button', { name: `Open ${name}` })).toBeVisible();
  }
});

test('the location button brings the user into view', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.85, longitude: 2.35 });
  insertSite();
  await openApp(page);

  await pressButton(page, 'Show my position');

  await expect(getMarker(page, 'Your position')).toBeInViewport();
});

test('a refused location permission is explained, and the region stays', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  insertSite();
  await openApp(page);

  await pressButton(page, 'Show my position');

  await expect(page.getByText('Limni isn’t allowed to use your position.')).toBeVisible();
  await expect(getMarker(page, 'Argentat')).toBeInViewport();
});

test.describe('offline', () => {
  test.beforeEach(async ({ page }) => {
    insertSite();
    insertSite({ name: 'La Cère à Saint-Étienne-Cantalès', lat: 44.94, lon: 2.22, readings: [] });
    await openApp(page);
    await getMarker(page, 'Argentat, Good').waitFor();
    await relaunchOffline(page);
  });

  test('search opens a site from an abbreviated, unaccented name', async ({ page }) => {
    await pressButton(page, 'Search sites and places');
    await page.getByRole('searchbox').fill('st etienne cantales');

    await page.getByText('La Cère à Saint-Étienne-Cantalès').click();

    await expect(page.getByRole('heading', { name: 'Saint-Étienne-Cantalès' })).toBeVisible();
  });

  test('search moves the map to a town of the gazetteer', async ({ page }) => {
    await pressButton(page, 'Search sites and places');
    await page.getByRole('searchbox').fill('neuvic');

    await pressButton(page, 'Neuvic, Dordogne');

    await expect(getMarker(page, 'Neuvic')).toBeInViewport();
  });

  test('the nearby list sorts by distance from the user', async ({ page, context }) => {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation(TULLE);
    await pressButton(page, 'Show nearby sites');

    await pressButton(page, 'Sort from my position');

    await expect(page.getByRole('button', { name: /km$/ })).toHaveText([
      /Argentat.*23 km/,
      /Cantalès.*50 km/,
    ]);
  });

  test('"Practicable now" keeps only the good site', async ({ page }) => {
    await pressButton(page, 'Show nearby sites');

    await page.getByRole('radio', { name: 'Practicable now' }).click();

    await expect(page.getByRole('button', { name: /km$/ })).toHaveText([/Argentat.*Good/]);
  });
});

import { getMarker, openApp, openTab } from './support/app';
import { insertAlert, insertSite, runServerModule, runSql } from './support/database';
import { expect, test } from './support/fixtures';

test('a closure committed by another process turns the marker red', async ({ page }) => {
  const siteId = insertSite();
  await openApp(page);
  await expect(getMarker(page, 'Good')).toBeVisible();

  insertAlert({ siteIds: [siteId], type: 'CLOSURE' });

  await expect(getMarker(page, 'Not practicable, Alert in force')).toBeVisible();
});

test('an alert committed by another process appears in the open list', async ({ page }) => {
  const siteId = insertSite();
  await openApp(page);
  await openTab(page, 'Alerts');
  await expect(page.getByText('No alerts in force')).toBeVisible();

  insertAlert({ siteIds: [siteId], title: 'Landslide below the bridge' });

  await expect(page.getByText('Landslide below the bridge')).toBeVisible();
});

test('suspending its gauge turns the marker grey', async ({ page }) => {
  insertSite();
  await openApp(page);
  await expect(getMarker(page, 'Good')).toBeVisible();

  runSql('UPDATE gauges SET suspended = true');

  await expect(getMarker(page, 'No recent data')).toBeVisible();
});

test('a reading pulled from the flood service rates the marker', async ({ page }) => {
  insertSite({ readings: [] });
  // The stub flood service reports far more than the upper limit, 35 m³/s, at this station.
  runSql("UPDATE gauges SET station_code = 'P238001001'");
  await openApp(page);
  await expect(getMarker(page, 'No recent data')).toBeVisible();

  runServerModule(['flask', '--app', 'limni', 'readings', 'pull', '--source', 'FLOOD_SERVICE']);

  await expect(getMarker(page, 'Not practicable, Too high')).toBeVisible();
});

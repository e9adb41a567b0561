import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { followSiteLink, openSite, openTab, relaunchOffline } from './support/app';
import { buildInsert, insertAlert, insertSite, runSql } from './support/database';
import { expect, test } from './support/fixtures';
import { stack } from './support/stack';

const GREEN = 'rgb(220, 245, 227)';
const RED = 'rgb(253, 227, 227)';
/** Hourly readings, with a 4-hour gap before the last three. */
const READINGS = [-9.5, -8.5, -7.5, -6.5, -2.5, -1.5, -0.5].map((hourOffset, index) => ({
  measure: 'FLOW',
  value: 10 + index,
  hourOffset,
}));

function getCanoeCard(page: Page) {
  return page.getByRole('button', { name: /^Canoe-kayak,/ });
}

function getRatingChip(page: Page, ratingText: string) {
  return getCanoeCard(page).getByText(ratingText, { exact: true }).locator('..');
}

function getHistoryChart(page: Page) {
  return page.getByRole('img', { name: 'Flow over the last 24 hours' });
}

async function requestRoute(page: Page) {
  await openSite(page, insertSite());
  await openTab(page, 'Access');
  await page.getByRole('button', { name: 'Route from me' }).click();
}

test('acceptance 2: a flow inside the good band gives a green chip', async ({ page }) => {
  await openSite(page, insertSite());

  await expect(getRatingChip(page, 'Good')).toHaveCSS('background-color', GREEN);
  await expect(page.getByText('12.3 m³/s', { exact: true })).toBeInViewport();
});

test('acceptance 4: an active closure gives a red chip and "Alert in force"', async ({ page }) => {
  const siteId = insertSite();
  insertAlert({ siteIds: [siteId], type: 'CLOSURE' });

  await openSite(page, siteId);

  await expect(getRatingChip(page, 'Not practicable')).toHaveCSS('background-color', RED);
  await expect(getCanoeCard(page).getByText('Alert in force')).toBeInViewport();
});

test('acceptance 8: the history line breaks at a 4-hour gap, over threshold lines', async ({
  page,
}) => {
  await openSite(page, insertSite({ readings: READINGS }));

  await openTab(page, 'History');

  const chart = getHistoryChart(page);
  await expect(chart).toBeInViewport();
  await expect(chart.getByTestId('history-line')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
  await expect(chart.getByTestId('threshold-line')).toHaveCount(2);
  await expect(chart.getByText(/^(5|20)\.0$/)).toHaveCount(2);
});

test('acceptance 10: with location denied, routing asks for a start point', async ({ page }) => {
  await page.context().grantPermissions([]);

  await requestRoute(page);

  await expect(page.getByText('Choose a start point')).toBeVisible();
});

test('acceptance 11: only a site with a webcam has the Webcam tab', async ({ page }) => {
  const webcamSiteId = insertSite();
  const otherSiteId = insertSite({ name: 'Le Lot à Espalion' });
  const url = `${stack.upstreamsUrl}/webcams/argentat.jpg`;
  runSql(buildInsert('webcams', { id: randomUUID(), site_id: webcamSiteId, source_url: url }));

  await openSite(page, webcamSiteId);
  await expect(page.getByRole('tab', { name: 'Webcam' })).toBeVisible();

  await followSiteLink(page, otherSiteId);
  await expect(page.getByRole('heading', { name: 'Le Lot à Espalion' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Weather' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Webcam' })).toHaveCount(0);
});

test('the server routes from the user’s position', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45.2658, longitude: 1.7722 });

  await requestRoute(page);

  await expect(page.getByText(/^\d+ min · \d+ km$/)).toBeVisible();
});

test('sliding across the chart reads a point and does not change the tab', async ({ page }) => {
  await openSite(page, insertSite({ readings: READINGS }));
  await openTab(page, 'History');
  await getHistoryChart(page).hover({ position: { x: 340, y: 100 } });
  const { x, y } = await getHistoryChart(page).boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 60, y + 100, { steps: 40 });
  await expect(page.getByText('9 h ago')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByRole('tab', { name: 'History', selected: true })).toBeVisible();
});

test('a site opened once shows its history after an offline relaunch', async ({ page }) => {
  const siteId = insertSite({ readings: READINGS });
  // The weather is requested after the readings are stored.
  await Promise.all([page.waitForRequest(/\/weather\?/), openSite(page, siteId)]);

  await relaunchOffline(page);
  await followSiteLink(page, siteId);
  await openTab(page, 'History');

  await expect(getHistoryChart(page)).toHaveAccessibleName(/Lowest 10\.0 m³\/s/);
});

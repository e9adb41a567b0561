import path from 'node:path';

import type { Page } from '@playwright/test';

import { SERVER_DIRECTORY } from '@dev/scripts/localStack';

import { openSite } from './support/app';
import {
  BACK_OFFICE_URL,
  DESKTOP_VIEWPORT,
  followLink,
  insertEditor,
  previewReadings,
  signIn,
  submitForm,
} from './support/backOffice';
import { insertSite } from './support/database';
import { expect, test } from './support/fixtures';
import { stack } from './support/stack';

async function createGauge(page: Page) {
  await followLink(page, 'Add a gauge');
  await page.getByLabel('Identifier').fill('argentat');
  await page.getByLabel('Station code').fill('ARG1');
  await page.getByLabel('Level and flow').check();
  await submitForm(page, 'Save gauge');
}

async function uploadFlow(page: Page, flow: string) {
  await followLink(page, 'Upload a file');
  await previewReadings(page, ['Date;Débit (m3/s)', `${new Date().toISOString()};${flow}`]);
  await submitForm(page, 'Store readings');
}

/** Returns the new site's id. */
async function createSite(page: Page) {
  await page.getByRole('link', { name: 'Sites' }).click();
  await followLink(page, 'New site');
  await page.getByLabel('Name').fill('La Dordogne à Argentat');
  await page.getByLabel('Canoe-kayak').check();
  await page.getByLabel('Latitude', { exact: true }).fill('45,09244');
  await page.getByLabel('Longitude', { exact: true }).fill('1,94243');
  await page.getByLabel('Flow gauge').selectOption('argentat');
  await submitForm(page, 'Save site');
  return path.basename(page.url());
}

/** Each upper bound also fills in the lower bound of the next band. */
async function saveBands(page: Page, upperBounds: string[]) {
  await followLink(page, 'Set bands for Canoe-kayak');
  for (const [index, upperBound] of upperBounds.entries()) {
    await page.getByLabel('Below').nth(index).fill(upperBound);
  }
  await submitForm(page, 'Save bands');
}

async function addPhoto(page: Page) {
  await followLink(page, 'Add photos');
  await page
    .getByLabel('Add photos')
    .setInputFiles(path.join(SERVER_DIRECTORY, 'dev/photos/forest-stream.jpg'));
  await submitForm(page, 'Upload');
}

async function fillClosure(page: Page) {
  await page.goto(`${BACK_OFFICE_URL}/alerts/new`);
  await page.getByLabel('Closure').check();
  await page.getByLabel('Title').fill('Fallen tree across the channel');
  await page.getByLabel('La Dordogne à Argentat').check();
}

function openBandEditor(page: Page) {
  return page.goto(`${BACK_OFFICE_URL}/sites/${insertSite()}/thresholds/CANOE_KAYAK`);
}

test.beforeEach(async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  insertEditor();
  await signIn(page);
});

test('a site made in the back office is green in the app, then red once closed', async ({
  page,
  context,
}) => {
  await createGauge(page);
  await uploadFlow(page, '12,3');
  const siteId = await createSite(page);
  await saveBands(page, ['5', '20,5', '35']);
  await addPhoto(page);

  const appPage = await context.newPage();
  await openSite(appPage, siteId);
  const goodChips = appPage.getByText('Good', { exact: true }).filter({ visible: true });
  await expect(goodChips.first()).toBeVisible();
  await expect(appPage.locator(`img[src^="${stack.apiUrl}/media/"]`).first()).toBeAttached();

  await fillClosure(page);
  await submitForm(page, 'Publish alert');

  await expect(
    appPage.getByText('Not practicable').filter({ visible: true }).first(),
  ).toBeVisible();
  await expect(goodChips).toHaveCount(0);
});

test('the band preview follows the typed bounds', async ({ page }) => {
  await openBandEditor(page);
  const markedBand = page
    .getByRole('listitem')
    .filter({ has: page.getByRole('img', { name: 'Holds the latest reading' }) });
  await expect(markedBand).toContainText('Good');

  await page.getByLabel('Below').nth(1).fill('10');

  await expect(markedBand).toContainText('No band');
});

test('a band added after another was removed is saved', async ({ page }) => {
  await openBandEditor(page);
  await page.getByRole('button', { name: 'Remove this band' }).nth(1).click();
  await page.getByRole('button', { name: 'Add a band' }).click();
  await page.getByRole('textbox', { name: 'From' }).last().fill('10');
  await page.getByLabel('Below').last().fill('15');
  await page.getByLabel('Label').last().fill('Weir exposed');

  await submitForm(page, 'Save bands');

  await expect(page.getByText('12.3 m³/s is in “Weir exposed”')).toBeVisible();
});

test('the site filter of an alert ignores accents', async ({ page }) => {
  insertSite({ name: 'La Vézère au Saillant' });
  insertSite({ name: 'Le Lot à Espalion' });
  await page.goto(`${BACK_OFFICE_URL}/alerts/new`);

  await page.getByLabel('Filter by name').fill('vezere');

  await expect(page.getByRole('checkbox')).toHaveAccessibleName('La Vézère au Saillant');
});

test('an alert with a half-typed start is not sent', async ({ page }) => {
  insertSite();
  await fillClosure(page);
  await page.getByLabel('Start').pressSequentially('12');

  await submitForm(page, 'Publish alert');

  await expect(page.getByLabel('Start')).toBeFocused();
});

test('leaving a form with unsaved input asks first', async ({ page }) => {
  insertSite();
  await fillClosure(page);
  page.on('dialog', (dialog) => dialog.dismiss());

  await page.getByRole('link', { name: 'Gauges' }).click();

  await expect(page.getByLabel('Title')).toHaveValue('Fallen tree across the channel');
});

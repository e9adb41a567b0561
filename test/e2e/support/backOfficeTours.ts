import type { Page } from '@playwright/test';

import { BACK_OFFICE_URL, followLink, previewReadings, submitForm } from './backOffice';

type InspectPage = (pageName: string) => Promise<void>;
type Tour = (page: Page, inspectPage: InspectPage) => Promise<void>;

async function openArgentat(page: Page) {
  await page.goto(`${BACK_OFFICE_URL}/sites?search=argentat`);
  await followLink(page, /Argentat/);
}

async function openArgentatGauge(page: Page) {
  await openArgentat(page);
  await page.getByRole('region', { name: 'Now' }).getByRole('link').first().click();
}

/** Visits a list, then its first row's form and deletion page, then the blank form. */
function createListTour(section: string): Tour {
  return async (page, inspectPage) => {
    await page.goto(`${BACK_OFFICE_URL}/${section}`);
    await inspectPage(section);
    await page.getByRole('table').getByRole('link').first().click();
    await inspectPage(`${section}-edit`);
    await page.goto(page.url().replace(/edit$/, 'delete'));
    await inspectPage(`${section}-delete`);
    await page.goto(`${BACK_OFFICE_URL}/${section}/new`);
    await inspectPage(`${section}-new`);
  };
}

/**
 * Together, these visit every back office page. Each expects a signed-in operator, the Argentat
 * site with canoe-kayak bands, an alert and a webcam. None changes what the app shows.
 */
export const BACK_OFFICE_TOURS: Record<string, Tour> = {
  alerts: createListTour('alerts'),
  editors: createListTour('editors'),
  organisations: createListTour('organisations'),
  webcams: createListTour('webcams'),

  async account(page, inspectPage) {
    await page.goto(BACK_OFFICE_URL);
    await inspectPage('home');
    await page.goto(`${BACK_OFFICE_URL}/password`);
    await inspectPage('change-password');
    await page.goto(`${BACK_OFFICE_URL}/editors`);
    await page.getByRole('table').getByRole('link').first().click();
    await page.goto(page.url().replace(/edit$/, 'password'));
    await inspectPage('reset-password');
    await page.goto(`${BACK_OFFICE_URL}/missing`);
    await inspectPage('not-found');
    await page.goto(`${BACK_OFFICE_URL}/sign-in`);
    await inspectPage('sign-in');
  },

  async sites(page, inspectPage) {
    await page.goto(`${BACK_OFFICE_URL}/sites`);
    await inspectPage('sites');
    await page.goto(`${BACK_OFFICE_URL}/sites?search=amazon`);
    await inspectPage('sites-no-match');
    await openArgentat(page);
    await inspectPage('site');
    await followLink(page, /photos$/);
    await inspectPage('site-photos');
    await openArgentat(page);
    await followLink(page, /plan$/);
    await inspectPage('site-access-plan');
    await openArgentat(page);
    await followLink(page, 'Edit site');
    await inspectPage('site-edit');
    await page.getByLabel('Flow gauge').selectOption({ label: 'None' });
    await submitForm(page, 'Save site');
    await inspectPage('site-refused');
    await followLink(page, 'Delete');
    await inspectPage('site-delete');
  },

  async bands(page, inspectPage) {
    await openArgentat(page);
    await followLink(page, 'Edit bands for Canoe-kayak');
    await inspectPage('bands');
    await page.getByRole('textbox', { name: 'From' }).last().fill('0,5');
    await submitForm(page, 'Save bands');
    await inspectPage('bands-refused');
  },

  async gauges(page, inspectPage) {
    await page.goto(`${BACK_OFFICE_URL}/gauges`);
    await inspectPage('gauges');
    await followLink(page, 'New gauge');
    await inspectPage('gauges-new');
    await openArgentatGauge(page);
    await inspectPage('gauge');
    await followLink(page, 'Delete readings');
    await inspectPage('gauge-reading-range');
    await followLink(page, 'Cancel');
    await followLink(page, 'Edit gauge');
    await page.getByLabel('Station code').fill('P000000001');
    await submitForm(page, 'Save gauge');
    await inspectPage('gauge-refused');
    await followLink(page, 'Delete');
    await inspectPage('gauge-delete');
  },

  async uploads(page, inspectPage) {
    await openArgentatGauge(page);
    await followLink(page, 'Upload a file');
    await inspectPage('upload');
    // The rows predate the app's history. One value changes on each run, so that it can be stored.
    await previewReadings(page, [
      'Date;Heure;Hauteur',
      `14/06/2020;09:00;44,${Date.now() % 100_000}`,
      '14/06/2020;10:00;45',
      '14/06/2020;11:00;en panne',
    ]);
    await inspectPage('upload-missing-unit');
    await page.getByLabel('Level unit').selectOption('cm');
    await submitForm(page, 'Update preview');
    await inspectPage('upload-preview');
    await submitForm(page, 'Store readings');
    await inspectPage('upload-report');
  },
};

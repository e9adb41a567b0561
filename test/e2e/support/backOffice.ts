import { pbkdf2Sync } from 'node:crypto';

import type { Page } from '@playwright/test';

import { pressButton } from './app';
import { runSql } from './database';
import { stack } from './stack';

/** The seed's operator login. `insertEditor` creates the same one in an unseeded database. */
const EDITOR = { email: 'operator@example.org', password: 'limni-dev-password' };

export const BACK_OFFICE_URL = `${stack.apiUrl}/admin`;
export const DESKTOP_VIEWPORT = { width: 1366, height: 850 };

export function insertEditor() {
  const digest = pbkdf2Sync(EDITOR.password, 'salt', 1, 32, 'sha256').toString('hex');
  runSql(
    `INSERT INTO editors (organisation_id, email, password_hash)
      SELECT id, '${EDITOR.email}', 'pbkdf2:sha256:1$salt$${digest}' FROM organisations`,
  );
}

export async function signIn(page: Page) {
  await page.goto(BACK_OFFICE_URL);
  await page.getByLabel('E-mail').fill(EDITOR.email);
  await page.getByLabel('Password').fill(EDITOR.password);
  await submitForm(page, 'Sign in');
}

export async function submitForm(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  await page.waitForLoadState();
}

export async function followLink(page: Page, name: string | RegExp) {
  await page.getByRole('main').getByRole('link', { name, exact: true }).first().click();
  await page.waitForLoadState();
}

/** Sends a CSV file from the upload page, which leads to its preview. */
export async function previewReadings(page: Page, lines: string[]) {
  await page.getByLabel('Readings file').setInputFiles({
    name: 'readings.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
  await submitForm(page, 'Preview');
}

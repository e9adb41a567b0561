import type { Page } from '@playwright/test';

/** Returns the marker whose label contains `label`. Only markers are images with a button role. */
export function getMarker(page: Page, label: string) {
  return page.getByRole('button', { name: label }).and(page.locator('img'));
}

export async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

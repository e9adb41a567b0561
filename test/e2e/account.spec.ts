import type { Page } from '@playwright/test';

import {
  createApiSession,
  createEmail,
  fetchSignInLink,
  getFavouriteRows,
  signInByEmail,
} from './support/account';
import { openApp, openTab } from './support/app';
import { insertSite } from './support/database';
import { expect, test } from './support/fixtures';
import { stack } from './support/stack';

/** Opens one of the server's pages and returns the `limni://` link that it hands over. */
async function readAppLink(page: Page, pageUrl: string) {
  await page.goto(pageUrl);
  return page.getByRole('link', { name: /^Open/ }).getAttribute('href');
}

test('a link that a mail scanner opened twice signs in on a cold start', async ({
  page,
  request,
}) => {
  const email = createEmail();
  const emailLink = await fetchSignInLink(request, email);
  await page.goto(emailLink);
  await page.reload();

  await openApp(page, { link: await readAppLink(page, emailLink) });

  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
});

test('a bad link leads to the form that requests a new one', async ({ page }) => {
  await openApp(page, { link: 'limni://sign-in?code=unknown' });
  await expect(page.getByText('Link invalid, request a new one')).toBeVisible();

  await page.getByRole('button', { name: 'Request a new link' }).click();

  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('a notification setting is saved in the profile', async ({ page }) => {
  const email = createEmail();
  const alertSwitch = page.getByRole('switch', { name: 'Alerts on favourites' });
  await openApp(page);
  await signInByEmail(page, email);

  await alertSwitch.check();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await signInByEmail(page, email);

  await expect(alertSwitch).toBeChecked();
});

test('deleting the account ends its sessions and keeps the local favourites', async ({
  page,
  request,
}) => {
  const email = createEmail();
  const server = await createApiSession(request, email);
  await server.replaceSiteIds([insertSite()]);
  await openApp(page);
  await signInByEmail(page, email);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByText('Account deleted')).toBeVisible();
  expect((await server.fetchFavourites()).status()).toBe(401);
  await openTab(page, 'Favourites');
  await expect(getFavouriteRows(page)).toHaveText([/Argentat/]);
});

test('the share page opens its site in the app', async ({ page }) => {
  const link = await readAppLink(page, `${stack.apiUrl}/share/${insertSite()}`);

  await openApp(page, { link });

  await expect(page.getByRole('heading', { name: 'La Dordogne à Argentat' })).toBeVisible();
});

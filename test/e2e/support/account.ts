import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type APIRequestContext, type Page } from '@playwright/test';

import { extractSignInCode } from '@/domain/signInLink';

import { followSiteLink, openTab } from './app';
import { stack } from './stack';

/** The server limits requests per address, so each test uses its own. */
export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.org`;
}

/** Returns the link in the newest message that the SMTP mailbox received for `email`. */
function readSignInLink(email: string) {
  const message = readdirSync(stack.mailDirectory)
    .sort()
    .map((fileName) => readFileSync(path.join(stack.mailDirectory, fileName), 'utf8'))
    .findLast((content) => content.includes(`To: ${email}`));
  return /http\S+\/sign-in#code=\w+/.exec(message)[0];
}

export async function fetchSignInLink(request: APIRequestContext, email: string) {
  await request.post(`${stack.apiUrl}/auth/request-link`, { data: { email } });
  return readSignInLink(email);
}

/** Signs in through the API, and returns functions that read and write the server's favourites. */
export async function createApiSession(request: APIRequestContext, email: string) {
  const code = extractSignInCode(await fetchSignInLink(request, email));
  const response = await request.post(`${stack.apiUrl}/auth/verify`, { data: { code } });
  const headers = { Authorization: `Bearer ${(await response.json()).token}` };
  const url = `${stack.apiUrl}/me/favourites`;
  const fetchFavourites = () => request.get(url, { headers });

  return {
    fetchFavourites,
    async fetchSiteIds() {
      const favourites = await (await fetchFavourites()).json();
      return favourites.map(({ siteId }) => siteId);
    },
    async replaceSiteIds(siteIds: string[]) {
      await request.put(url, {
        headers: { ...headers, 'If-Match': (await fetchFavourites()).headers().etag },
        data: siteIds.map((siteId, position) => ({ siteId, position, addedAt: new Date() })),
      });
    },
  };
}

async function pasteLink(page: Page, link: string) {
  await page.getByRole('button', { name: 'Paste a link' }).click();
  await page.getByLabel('Sign-in link').fill(link);
  await page.keyboard.press('Enter');
}

export async function signInByEmail(page: Page, email: string) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a link' }).click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await pasteLink(page, readSignInLink(email));
  await expect(page.getByText('Favourites synced')).toBeVisible();
}

export async function toggleFavourite(page: Page, siteId: string) {
  await followSiteLink(page, siteId);
  await page.getByRole('button', { name: /^(Add to|Remove from) favourites/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
}

export function getFavouriteRows(page: Page) {
  return page.getByTestId('favourite-row');
}

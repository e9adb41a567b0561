import type { Page } from '@playwright/test';

import { APP_URL, stack } from './stack';

interface LaunchOptions {
  /** A `limni://` link that launches the app. */
  link?: string;
  apiUrl?: string;
}

/** Loads the preview. On a new page, that is a fresh install. */
export async function launchApp(page: Page, { link, apiUrl = stack.apiUrl }: LaunchOptions = {}) {
  // Under Metro, saving a file would otherwise reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.goto(`${APP_URL}?api=${apiUrl}${link ? `#${link}` : ''}`);
}

export async function acceptNotice(page: Page) {
  await page.getByRole('button', { name: /^Accept/ }).click();
}

/** Launches a fresh install and accepts the safety notice. */
export async function openApp(page: Page, options: LaunchOptions = {}) {
  await launchApp(page, options);
  await acceptNotice(page);
}

export function openSite(page: Page, siteId: string) {
  return openApp(page, { link: `limni://sites/${siteId}` });
}

/** Sends a site's link to the running app. */
export async function followSiteLink(page: Page, siteId: string) {
  await page.evaluate((id) => (location.hash = `limni://sites/${id}`), siteId);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Returns the marker whose label contains `label`. Only markers are images with a button role. */
export function getMarker(page: Page, label: string) {
  return page.getByRole('button', { name: label }).and(page.locator('img'));
}

export async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Makes the API unreachable. The preview itself still loads, as an installed app would. */
export async function blockApi(page: Page) {
  await page.route(`${stack.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
}

/** Leaves every request under `path` unanswered, which holds a screen in its loading state. */
export async function stallApi(page: Page, path = '/') {
  await page.route(
    (url) => url.href.startsWith(stack.apiUrl + path),
    () => {},
  );
}

export async function relaunchOffline(page: Page) {
  await blockApi(page);
  await page.reload();
}

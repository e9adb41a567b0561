import type { Page } from '@playwright/test';

import { blockApi, stallApi } from '../../e2e/support/app';
import { stack } from '../../e2e/support/stack';

/** 60 characters. */
export const LONG_NAME = 'La Dordogne à Saint-Sauves-d’Auvergne, passerelle du camping';

/** Also disables the request timeout, which would otherwise end the state between captures. */
async function stallApiIndefinitely(page: Page) {
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => {} }),
  );
  await stallApi(page);
}

/** The states of a first launch with no data, and the function that produces each. */
export const UNLOADED_STATES = Object.entries({ loading: stallApiIndefinitely, error: blockApi });

export function stubResponse(page: Page, path: string, json: unknown, status = 200) {
  const headers = { ETag: 'W/"stub"', 'Access-Control-Expose-Headers': 'ETag' };
  return page.route(stack.apiUrl + path, (route) => route.fulfill({ json, status, headers }));
}

/** Writes the entry of a persisted store before each launch. */
export function storeState(page: Page, storeName: string, state: unknown) {
  return page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [`limni.${storeName}`, JSON.stringify({ version: 1, state })],
  );
}

export function scrollToText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

import { once } from 'node:events';

import { createStubApi } from '@dev/stubApi/createStubApi';

import { getMarker, openApp } from './support/app';
import { expect, test as base } from './support/fixtures';

/** Exceeds the app's 15 s request timeout. */
const FAILURE_TIMEOUT_MS = 40_000;

const test = base.extend({
  stubApi: async ({ request }, provide) => {
    const server = createStubApi().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const url = `http://127.0.0.1:${server.address().port}`;

    await provide({ url, setMode: (mode) => request.put(`${url}/mode/${mode}`) });

    server.close();
    server.closeAllConnections();
  },
});

for (const mode of ['fail', 'stall', 'refuse', 'disconnect', 'captive-portal']) {
  test(`keeps the cache, with the banner and one snackbar, in mode ${mode}`, async ({
    page,
    stubApi,
  }) => {
    await openApp(page, { apiUrl: stubApi.url });
    await expect(getMarker(page, 'Good')).toBeVisible();

    await stubApi.setMode(mode);
    await page.reload();

    await expect(page.getByText('Couldn’t refresh the water data')).toHaveCount(1, {
      timeout: FAILURE_TIMEOUT_MS,
    });
    await expect(page.getByText('Offline – data from')).toBeVisible();
    await expect(getMarker(page, 'Good')).toBeVisible();
  });
}

test('Retry loads the sites after a failed first launch', async ({ page, stubApi }) => {
  await stubApi.setMode('disconnect');
  await openApp(page, { apiUrl: stubApi.url });
  await expect(page.getByText('No water data yet')).toBeVisible();

  await stubApi.setMode('serve');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getMarker(page, 'Good')).toBeVisible();
});

import { buildFavourites, TOKEN } from '@test/fakes/fakeAccountApi';

import { createAccountApi } from '../accountApi';
import { createHttpClient } from '../httpClient';

/** Returns the API on an axios adapter that gives `response` to every request. */
function createApi(response) {
  const httpClient = createHttpClient('https://limni.example.org');
  const adapter = jest.fn(async ({ validateStatus }) => {
    if (!validateStatus(response.status)) throw new Error(`Unexpected status ${response.status}`);
    return response;
  });
  httpClient.defaults.adapter = adapter;
  return { accountApi: createAccountApi(httpClient), adapter };
}

it.each([
  ['requestLink', ['camille@example.org', 'en']],
  ['revokeToken', [TOKEN]],
  ['deleteAccount', [TOKEN]],
])('%s rejects the page of a captive portal', async (method, parameters) => {
  const { accountApi } = createApi({ status: 200, data: '<html>Campsite Wi-Fi</html>' });

  await expect(accountApi[method](...parameters)).rejects.toThrow('Unexpected status 200');
});

it('sends the ETag and the idempotency key of a write as headers', async () => {
  const { accountApi, adapter } = createApi({ status: 200, data: [], headers: { etag: 'W/"2"' } });
  const list = { favourites: buildFavourites(['a']), etag: 'W/"1"' };

  await accountApi.replaceFavourites(TOKEN, list, 'key-1');

  expect(adapter.mock.lastCall[0].headers).toMatchObject({
    'If-Match': 'W/"1"',
    'Idempotency-Key': 'key-1',
  });
});

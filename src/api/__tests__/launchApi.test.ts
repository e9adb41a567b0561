import { buildSite } from '@test/factories';

import { createLaunchApi } from '../launchApi';

function createHttpClient(response) {
  return { get: jest.fn().mockResolvedValue({ status: 200, headers: {}, ...response }) };
}

it('returns the list with its ETag and the server time', async () => {
  const headers = { etag: 'W/"7"', date: 'Sat, 05 Jun 2027 07:41:00 GMT' };
  const api = createLaunchApi(createHttpClient({ data: [buildSite()], headers }));

  expect(await api.fetchResource('sites', null)).toEqual({
    items: [buildSite()],
    etag: 'W/"7"',
    serverTime: Date.parse('2027-06-05T07:41:00Z'),
  });
});

it('sends the cached ETag as If-None-Match', async () => {
  const httpClient = createHttpClient({ status: 304 });

  await createLaunchApi(httpClient).fetchResource('latestReadings', 'W/"7"');

  expect(httpClient.get).toHaveBeenCalledWith(
    '/readings/latest',
    expect.objectContaining({ headers: { 'If-None-Match': 'W/"7"' } }),
  );
});

it('returns no items for a 304', async () => {
  const api = createLaunchApi(createHttpClient({ status: 304, data: '' }));

  expect((await api.fetchResource('sites', 'W/"7"')).items).toBeNull();
});

it.each([['<html></html>'], [{ login: true }], [[{ id: 1 }]]])(
  'rejects a 200 with the body %j',
  async (data) => {
    const api = createLaunchApi(createHttpClient({ data }));

    await expect(api.fetchResource('alerts', null)).rejects.toThrow('invalid_type');
  },
);

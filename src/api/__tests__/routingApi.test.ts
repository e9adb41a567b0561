import { FAKE_ROUTE } from '@test/fakes/fakeRouting';
import { buildApiError } from '@test/siteFactories';

import { createRoutingApi } from '../routingApi';

const [origin, , destination] = FAKE_ROUTE.coordinates;

function findRoute(post) {
  return createRoutingApi({ post }).findRoute(origin, destination);
}

it('sends the positions in the body, which keeps them out of access logs', async () => {
  const post = jest.fn(async () => ({ data: FAKE_ROUTE }));

  await findRoute(post);

  expect(post).toHaveBeenCalledWith('/route', { origin, destination });
});

it.each([
  ['NO_ROUTE', 'NO_ROUTE'],
  ['FEATURE_DISABLED', 'DISABLED'],
  ['UPSTREAM_UNAVAILABLE', 'UNAVAILABLE'],
])('maps the error %s to the status %s', async (code, status) => {
  expect(await findRoute(() => Promise.reject(buildApiError(code)))).toEqual({ status });
});

it('treats a body that is not a route as unavailable', async () => {
  expect(await findRoute(async () => ({ data: '<html>' }))).toEqual({ status: 'UNAVAILABLE' });
});

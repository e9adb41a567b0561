import { buildFavourites, buildSiteIds } from '@test/fakes/fakeAccountApi';

import { buildAdditions, enqueueChange, mergeFavourites } from '../favourites';

function mergeAtSignIn(serverSiteIds: string[], localSiteIds: string[]) {
  return mergeFavourites(
    buildFavourites(serverSiteIds),
    buildAdditions(buildFavourites(localSiteIds)),
  );
}

it('puts the server order first, then the local favourites in their order', () => {
  const { favourites } = mergeAtSignIn(['b', 'a'], ['d', 'a', 'c']);

  expect(favourites).toEqual(buildFavourites(['b', 'a', 'd', 'c']));
});

it('reports the local favourites that exceed 50', () => {
  const { favourites, overflowSiteIds } = mergeAtSignIn(buildSiteIds(49), ['a', 'b', 'c']);

  expect(favourites).toHaveLength(50);
  expect(overflowSiteIds).toEqual(['b', 'c']);
});

it('keeps a favourite that a reorder does not list', () => {
  const { favourites } = mergeFavourites(buildFavourites(['a', 'added', 'b']), [
    { type: 'REORDER', siteIds: ['b', 'a'] },
  ]);

  expect(favourites).toEqual(buildFavourites(['b', 'a', 'added']));
});

it('does not restore a removed favourite that a reorder lists', () => {
  const { favourites } = mergeFavourites(buildFavourites(['a']), [
    { type: 'REORDER', siteIds: ['removed', 'a'] },
  ]);

  expect(favourites).toEqual(buildFavourites(['a']));
});

it('queues only the latest change to a site', () => {
  const removal = { type: 'REMOVE', siteId: 'a' };

  expect(enqueueChange(buildAdditions(buildFavourites(['a'])), removal)).toEqual([removal]);
});

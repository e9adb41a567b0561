import { buildSearchIndex, findMatches } from '../search';

function findNames(names: string[], query: string, limit = 10) {
  const index = buildSearchIndex(names.map((name) => ({ name })));
  return findMatches(index, query, limit).map(({ name }) => name);
}

it.each([
  ['st etienne cantales', 'Lac de Saint-Étienne-Cantalès'],
  ['ST-ÉTIENNE', 'Saint-Étienne'],
  ['saintetienne', 'Saint-Étienne'],
  ['ste eulalie', 'La Maronne à Sainte-Eulalie'],
  ['saint cere', 'La Bave à St-Céré'],
  ['st', 'Strasbourg'],
  ["l'aigle", 'Lac de l’Aigle'],
  ['laigle', 'Lac de l’Aigle'],
  ['aigle', 'Lac de l’Aigle'],
  ['la roquebrou', 'Laroquebrou'],
  ['argentat dordogne', 'La Dordogne à Argentat'],
  ['mercoeur', 'Mercœur'],
  ['  argen ', 'Argentat'],
])('matches "%s" to %s', (query, name) => {
  expect(findNames([name, 'Tulle'], query)).toEqual([name]);
});

it('does not match from the middle of a word', () => {
  expect(findNames(['Cantalès', 'Alès'], 'ales')).toEqual(['Alès']);
});

it('requires every word of the query', () => {
  expect(findNames(['La Dordogne à Argentat'], 'dordogne souillac')).toEqual([]);
});

it.each(['', '   ', '.*', '([\\'])('finds nothing for "%s"', (query) => {
  expect(findNames(['Tulle'], query)).toEqual([]);
});

it('ranks an exact name, then a prefix, then a later word', () => {
  expect(findNames(['Ille-sur-Vic', 'Vichy', 'Vic'], 'vic')).toEqual([
    'Vic',
    'Vichy',
    'Ille-sur-Vic',
  ]);
});

it('keeps the first matches of the index up to the limit', () => {
  expect(findNames(['Toulouse', 'Toulon', 'Tours'], 'tou', 2)).toEqual(['Toulouse', 'Toulon']);
});

describe('with départements', () => {
  const towns = [
    { name: 'Neuvic', department: 'Dordogne' },
    { name: 'Neuvic', department: 'Corrèze' },
  ];

  it('narrows towns of the same name', () => {
    expect(findMatches(buildSearchIndex(towns), 'neuvic correze', 10)).toEqual([towns[1]]);
  });

  it('does not match a département alone', () => {
    expect(findMatches(buildSearchIndex(towns), 'dordogne', 10)).toEqual([]);
  });
});

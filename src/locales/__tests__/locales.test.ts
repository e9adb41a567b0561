import { en } from '../en';
import { fr } from '../fr';
import { resolveLanguage } from '../resolveLanguage';

/** Replaces each string with the sorted names of its interpolation placeholders. */
function extractPlaceholders(node) {
  if (typeof node === 'string') return (node.match(/{{\w+/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

it('has the same placeholders in French as in English', () => {
  expect(extractPlaceholders(fr)).toEqual(extractPlaceholders(en));
});

it.each([
  ['system', ['de', 'fr', 'en'], 'fr'],
  ['system', ['de'], 'en'],
  ['en', ['fr'], 'en'],
])('resolves the setting %s with device languages %j to %s', (setting, codes, expectedLanguage) => {
  const deviceLocales = codes.map((languageCode) => ({ languageCode }));

  expect(resolveLanguage(setting, deviceLocales)).toBe(expectedLanguage);
});

interface SearchEntry<Item> {
  item: Item;
  name: string;
  /** The first character of each word of `name`. */
  initials: string;
  department: string;
}

interface Searchable {
  name: string;
  /** Can narrow a match, as in "neuvic correze", but never matches on its own. */
  department?: string;
}

export type SearchIndex<Item> = readonly SearchEntry<Item>[];

const EXPANDED_WORDS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

/** Reduces `text` to unaccented lower-case words: "Lac d’Enchanet" gives "lac d enchanet". */
function normaliseText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function buildSearchIndex<Item extends Searchable>(
  items: readonly Item[],
): SearchIndex<Item> {
  // Thousands of towns share about a hundred départements, so each is normalised once.
  const departments: Record<string, string> = {};
  return items.map((item) => {
    const { name, department = '' } = item;
    departments[department] ??= normaliseText(department);
    const words = normaliseText(name)
      .split(' ')
      .map((word) => EXPANDED_WORDS.get(word) ?? word);
    return {
      item,
      name: words.join(' '),
      initials: words.map((word) => word.charAt(0)).join(''),
      department: departments[department],
    };
  });
}

/**
 * Returns up to `limit` items: names equal to `query`, then names that start with it, then names
 * that hold all of its words. Each group keeps the order of `index`.
 */
export function findMatches<Item extends Searchable>(
  index: SearchIndex<Item>,
  query: string,
  limit: number,
): Item[] {
  const normalisedQuery = normaliseText(query);
  if (normalisedQuery === '') return [];

  const firstCharacter = normalisedQuery.charAt(0);
  const wordSources = normalisedQuery.split(' ').map(buildWordSource);
  const phraseSource = wordSources.join(' ?');
  const exactPattern = new RegExp(`^${phraseSource}$`);
  const phrasePattern = new RegExp(`\\b${phraseSource}`);
  const wordPatterns = wordSources.map((source) => new RegExp(`\\b${source}`));

  const exactMatches: Item[] = [];
  const prefixMatches: Item[] = [];
  const wordMatches: Item[] = [];
  for (const entry of index) {
    // Regular expressions are slow on Hermes, and this test rejects most names without one.
    if (!entry.initials.includes(firstCharacter)) continue;
    const phraseOffset = entry.name.search(phrasePattern);
    if (phraseOffset === 0) {
      (exactPattern.test(entry.name) ? exactMatches : prefixMatches).push(entry.item);
    } else if (phraseOffset > 0 || (wordPatterns.length > 1 && hasAllWords(entry, wordPatterns))) {
      wordMatches.push(entry.item);
    }
  }
  return exactMatches.concat(prefixMatches, wordMatches).slice(0, limit);
}

/** The optional spaces let "laigle" match "l aigle". "st" matches "saint" and "strasbourg". */
function buildWordSource(word: string): string {
  const source = [...word].join(' ?');
  const expandedWord = EXPANDED_WORDS.get(word);
  return expandedWord ? `(?:${expandedWord}|${source})` : source;
}

function hasAllWords({ name, department }: SearchEntry<unknown>, patterns: RegExp[]): boolean {
  return patterns.every(
    (pattern, wordIndex) => pattern.test(name) || (wordIndex > 0 && pattern.test(department)),
  );
}

import { memoizeOne } from 'memoize-one';
import { useEffect, useState } from 'react';

import type { Site } from '@/api/types';
import { useServices } from '@/context/ServicesContext';
import { parseGazetteer, type Town } from '@/domain/map/gazetteer';
import { buildSearchIndex, findMatches, type SearchIndex } from '@/domain/map/search';
import type { GazetteerService } from '@/services/gazetteer';

import { useLaunchItems, type LoadStatus } from './useLaunchData';

interface SearchResults {
  sites: Site[];
  towns: Town[];
  townStatus: LoadStatus;
}

const MAX_SITE_COUNT = 20;
const MAX_TOWN_COUNT = 20;

// Memoised at module level, so that a later search reuses both indexes.
const getSiteIndex = memoizeOne(buildSearchIndex<Site>);
const loadTownIndex = memoizeOne(async (gazetteer: GazetteerService) =>
  buildSearchIndex(parseGazetteer(await gazetteer.readText())),
);

/** Searches the cached sites and the gazetteer, which is read when this hook first mounts. */
export function useSearch(query: string): SearchResults {
  const { gazetteer } = useServices();
  const siteIndex = getSiteIndex(useLaunchItems('sites'));
  const [towns, setTowns] = useState<{ status: LoadStatus; index: SearchIndex<Town> }>({
    status: 'loading',
    index: [],
  });

  useEffect(() => {
    loadTownIndex(gazetteer).then(
      (index) => setTowns({ status: 'ready', index }),
      () => {
        loadTownIndex.clear();
        setTowns({ status: 'failed', index: [] });
      },
    );
  }, [gazetteer]);

  return {
    sites: findMatches(siteIndex, query, MAX_SITE_COUNT),
    towns: findMatches(towns.index, query, MAX_TOWN_COUNT),
    townStatus: towns.status,
  };
}

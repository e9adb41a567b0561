import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { max, range, sum } from 'd3-array';

import { addFavourite } from '@/stores/favouritesStore';
import { buildAlert, buildGauge, buildReading, buildSite, buildThreshold } from '@test/factories';
import { createFakeSiteApi } from '@test/fakes/fakeSiteApi';
import { cacheLaunchData } from '@test/launchData';
import { buildPointSeries, buildReadings } from '@test/siteFactories';

import { weatherCache, weekHistoryCache } from '../siteCaches';

/** Android allows 6 MB; the rest is left for SQLite's own pages. */
const MAX_TOTAL_BYTES = 5_000_000;
const MAX_KEY_BYTES = 2_000_000;
const IMAGE_URL = 'https://limni.example.org/media/0123456789abcdef01234567.jpg';
const SITE_IDS = range(500).map(() => randomUUID());
const FAVOURITE_IDS = SITE_IDS.slice(0, 50);

function cacheLargeRegion() {
  const details = {
    description: 'Mise à l’eau en rive gauche. '.repeat(30),
    photos: [IMAGE_URL, IMAGE_URL, IMAGE_URL],
    thumbnailUrl: IMAGE_URL,
    accessPlanUrl: IMAGE_URL,
  };
  cacheLaunchData({
    sites: SITE_IDS.map((id) => buildSite({ id, ...details })),
    gauges: SITE_IDS.map((id) => buildGauge({ id })),
    thresholds: SITE_IDS.flatMap((siteId) =>
      ['CANOE_KAYAK', 'FISHING'].map((activity) => buildThreshold({ siteId, activity })),
    ),
    latestReadings: SITE_IDS.flatMap((gaugeId) =>
      ['LEVEL', 'FLOW'].map((measure) => buildReading({ gaugeId, measure })),
    ),
    alerts: FAVOURITE_IDS.map((id) => buildAlert({ id, siteIds: [id] })),
  });
  FAVOURITE_IDS.forEach((id) => addFavourite(id));
}

/** Caches the weather and a week of 5-minute levels and flows for each site. */
async function cacheSites(siteIds: string[]) {
  const points = buildPointSeries(7);
  const readings = [...buildReadings(points, 'LEVEL'), ...buildReadings(points, 'FLOW')];
  const siteApi = { ...createFakeSiteApi(), fetchReadings: async () => readings };
  for (const id of siteIds) {
    await weekHistoryCache.reloadEntry(siteApi, id);
    await weatherCache.reloadEntry(siteApi, id);
  }
}

it('evicts nothing of 50 favourites when 40 other sites are opened', async () => {
  await cacheSites(SITE_IDS.slice(0, 90));

  expect(await AsyncStorage.getAllKeys()).toEqual(
    expect.arrayContaining(FAVOURITE_IDS.map((id) => `limni.siteCache.readings.v1.${id}`)),
  );
});

it('stays inside Android’s limits with 500 sites, 50 favourites and a full site cache', async () => {
  cacheLargeRegion();

  await cacheSites(SITE_IDS.slice(0, 160));

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const byteCounts = entries.map(([key, value]) => Buffer.byteLength(key + value));
  expect(sum(byteCounts)).toBeLessThan(MAX_TOTAL_BYTES);
  expect(max(byteCounts)).toBeLessThan(MAX_KEY_BYTES);
});

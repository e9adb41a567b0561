import { z } from 'zod';

import { activityCodeSchema } from '@/api/launchSchemas';
import type { AlertWatch } from '@/domain/alertWatch';
import type { RatingWatch } from '@/domain/ratingWatch';

import { createPersistedStore } from './createPersistedStore';

/** The state that each background check compares with, so that it notifies only changes. */
interface WatchState {
  /** When alert notifications were switched on; null while they are off. */
  alertsEnabledAt: number | null;
  alertWatches: AlertWatch[];
  ratingWatches: RatingWatch[];
}

const alertWatchSchema = z.object({
  siteId: z.string(),
  startedAt: z.number(),
  fetchedAt: z.number(),
  knownAlerts: z.array(z.object({ id: z.string(), type: z.string(), startsAt: z.string() })),
});

const ratingWatchSchema = z.object({
  siteId: z.string(),
  activity: activityCodeSchema,
  wasGood: z.boolean().nullable(),
  notifiedAt: z.number().nullable(),
});

export const useWatchStore = createPersistedStore<WatchState>({
  name: 'watches',
  version: 1,
  schema: z.object({
    alertsEnabledAt: z.number().nullable(),
    alertWatches: z.array(alertWatchSchema),
    ratingWatches: z.array(ratingWatchSchema),
  }),
  initialState: { alertsEnabledAt: null, alertWatches: [], ratingWatches: [] },
});

export function findRatingWatch(siteId: string): RatingWatch | undefined {
  return useWatchStore.getState().ratingWatches.find((watch) => watch.siteId === siteId);
}

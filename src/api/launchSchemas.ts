import { z } from 'zod';

import type { Activity, Alert, Gauge, LatestReading, Organisation, Site, Threshold } from './types';

/** Item type of each list that the app loads at launch and caches whole. */
export interface LaunchItems {
  alerts: Alert;
  latestReadings: LatestReading;
  sites: Site;
  thresholds: Threshold;
  gauges: Gauge;
  activities: Activity;
  organisations: Organisation;
}

export type LaunchResource = keyof LaunchItems;

export const timestampSchema = z.iso.datetime({ offset: true });
const measureSchema = z.enum(['LEVEL', 'FLOW']);
export const activityCodeSchema = z.enum([
  'CANOE_KAYAK',
  'FISHING',
  'LAUNCH_RAMP',
  'RAFTING',
  'NAVIGATION',
]);
const organisationKindSchema = z.enum(['OPERATOR', 'PARTNER']);

export const readingSchema = z.object({
  gaugeId: z.string(),
  measure: measureSchema,
  value: z.number(),
  unit: z.enum(['m', 'm3s']),
  observedAt: timestampSchema,
});

const bandSchema = z.object({
  min: z.number().nullable(),
  max: z.number().nullable(),
  rating: z.enum(['GOOD', 'CAUTION', 'NOT_PRACTICABLE']),
  label: z.string(),
});

/** Validates both API responses and cache entries. */
export const LAUNCH_ITEM_SCHEMAS: { [Name in LaunchResource]: z.ZodType<LaunchItems[Name]> } = {
  alerts: z.object({
    id: z.string(),
    source: organisationKindSchema,
    organisationName: z.string(),
    type: z.enum(['WORKS', 'RELEASE', 'CLOSURE', 'POLLUTION', 'OTHER']),
    title: z.string(),
    body: z.string(),
    siteIds: z.array(z.string()),
    startsAt: timestampSchema,
    endsAt: timestampSchema.nullable(),
    publishedAt: timestampSchema,
  }),
  latestReadings: readingSchema.extend({ hourlyChange: z.number().nullable() }),
  sites: z.object({
    id: z.string(),
    name: z.string(),
    kind: z.enum(['lake', 'river']),
    lat: z.number(),
    lon: z.number(),
    description: z.string(),
    photos: z.array(z.string()),
    thumbnailUrl: z.string().nullable(),
    accessPlanUrl: z.string().nullable(),
    parkingLat: z.number().nullable(),
    parkingLon: z.number().nullable(),
    gaugeIds: z.array(z.string()),
    levelGaugeId: z.string().nullable(),
    flowGaugeId: z.string().nullable(),
    webcamId: z.string().nullable(),
    activities: z.array(activityCodeSchema),
    updatedAt: timestampSchema,
  }),
  thresholds: z.object({
    siteId: z.string(),
    activity: activityCodeSchema,
    measure: measureSchema,
    bands: z.array(bandSchema),
  }),
  gauges: z.object({
    id: z.string(),
    source: z.enum(['OPERATOR', 'PARTNER', 'FLOOD_SERVICE']),
    stationCode: z.string(),
    measures: z.enum(['LEVEL', 'FLOW', 'BOTH']),
  }),
  activities: z.object({ code: activityCodeSchema, enabled: z.boolean() }),
  organisations: z.object({
    id: z.string(),
    name: z.string(),
    kind: organisationKindSchema,
    websiteUrl: z.string().nullable(),
  }),
};

import type { Activity, Alert, Band, Gauge, LatestReading, Site, Threshold } from '@/api/types';
import { HOUR_MS } from '@/domain/time';

/** The frozen clock of every Jest test: 09:41 in Europe/Paris. */
export const NOW = Date.parse('2027-06-05T07:41:00Z');

/** Returns the ISO time `hourOffset` hours after `NOW`; a negative offset is in the past. */
export function buildTimestamp(hourOffset: number): string {
  return new Date(NOW + hourOffset * HOUR_MS).toISOString();
}

// With no overrides, the builders describe one canoe site that is GOOD at 12.3 m³/s.

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: 'site-1',
    name: 'La Dordogne à Argentat',
    kind: 'river',
    lat: 45.09244,
    lon: 1.94243,
    description: '',
    photos: [],
    thumbnailUrl: null,
    accessPlanUrl: null,
    parkingLat: null,
    parkingLon: null,
    gaugeIds: ['gauge-1'],
    levelGaugeId: 'gauge-1',
    flowGaugeId: 'gauge-1',
    webcamId: null,
    activities: ['CANOE_KAYAK'],
    updatedAt: buildTimestamp(-24),
    ...overrides,
  };
}

export function buildGauge(overrides: Partial<Gauge> = {}): Gauge {
  return {
    id: 'gauge-1',
    source: 'FLOOD_SERVICE',
    stationCode: 'P135001001',
    measures: 'BOTH',
    ...overrides,
  };
}

export function buildReading(overrides: Partial<LatestReading> = {}): LatestReading {
  return {
    gaugeId: 'gauge-1',
    measure: 'FLOW',
    value: 12.3,
    unit: overrides.measure === 'LEVEL' ? 'm' : 'm3s',
    observedAt: buildTimestamp(-0.5),
    hourlyChange: null,
    ...overrides,
  };
}

export function buildBand(overrides: Partial<Band> = {}): Band {
  return { min: 5, max: 20, rating: 'GOOD', label: 'Ideal', ...overrides };
}

export function buildThreshold(overrides: Partial<Threshold> = {}): Threshold {
  return {
    siteId: 'site-1',
    activity: 'CANOE_KAYAK',
    measure: 'FLOW',
    bands: [
      { min: null, max: 5, rating: 'NOT_PRACTICABLE', label: 'Too low' },
      buildBand(),
      { min: 20, max: 35, rating: 'CAUTION', label: 'Strong current' },
      { min: 35, max: null, rating: 'NOT_PRACTICABLE', label: 'Too high' },
    ],
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    source: 'OPERATOR',
    organisationName: 'Valley Hydro',
    type: 'WORKS',
    title: 'Work on the weir',
    body: 'Carry boats along the left bank.',
    siteIds: ['site-1'],
    startsAt: buildTimestamp(-1),
    endsAt: null,
    publishedAt: buildTimestamp(-2),
    ...overrides,
  };
}

export function buildActivities(): Activity[] {
  return [
    { code: 'CANOE_KAYAK', enabled: true },
    { code: 'FISHING', enabled: true },
    { code: 'LAUNCH_RAMP', enabled: true },
    { code: 'RAFTING', enabled: false },
    { code: 'NAVIGATION', enabled: false },
  ];
}

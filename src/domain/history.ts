import { bisector, greatest, least, pairs } from 'd3-array';

import type { Reading } from '@/api/types';

import { DAY_MS, HOUR_MS } from './time';

/** Every list of points is in ascending `time` order. `time` is in epoch milliseconds. */
export interface HistoryPoint {
  time: number;
  value: number;
}

export interface HistorySummary {
  lowest: HistoryPoint;
  highest: HistoryPoint;
  latest: HistoryPoint;
}

export const HISTORY_PERIODS = ['24h', '7d', '30d'] as const;
export type HistoryPeriod = (typeof HISTORY_PERIODS)[number];

export const PERIOD_DURATIONS_MS: Record<HistoryPeriod, number> = {
  '24h': DAY_MS,
  '7d': 7 * DAY_MS,
  '30d': 30 * DAY_MS,
};

/** Readings further apart than this are not joined by a line. */
const MAX_JOINED_GAP_MS = 2 * HOUR_MS;

const timeBisector = bisector((point: HistoryPoint) => point.time);

export function convertToPoint({ observedAt, value }: Reading): HistoryPoint {
  return { time: Date.parse(observedAt), value };
}

/** Returns the points where startTime <= time < endTime. */
export function slicePoints(
  points: readonly HistoryPoint[],
  startTime: number,
  endTime = Infinity,
): HistoryPoint[] {
  return points.slice(timeBisector.left(points, startTime), timeBisector.left(points, endTime));
}

/** Inserts `point`, replacing any point with the same time. */
export function upsertPoint(points: readonly HistoryPoint[], point: HistoryPoint): HistoryPoint[] {
  const earlierPoints = points.slice(0, timeBisector.left(points, point.time));
  return earlierPoints.concat(point, points.slice(timeBisector.right(points, point.time)));
}

export function findNearestPoint(
  points: readonly HistoryPoint[],
  time: number,
): HistoryPoint | null {
  return points[timeBisector.center(points, time)] ?? null;
}

export function summariseHistory(points: readonly HistoryPoint[]): HistorySummary | null {
  const lowest = least(points, ({ value }) => value);
  const highest = greatest(points, ({ value }) => value);
  const latest = points.at(-1);
  return lowest && highest && latest ? { lowest, highest, latest } : null;
}

/** Returns the segments of consecutive points that one line may join. */
export function splitAtGaps(points: readonly HistoryPoint[]): HistoryPoint[][] {
  return splitPoints(points, (previous, next) => next.time - previous.time > MAX_JOINED_GAP_MS);
}

/** Returns the start and end time of each gap, including one at either end of the period. */
export function listGaps(
  points: readonly HistoryPoint[],
  startTime: number,
  endTime: number,
): [number, number][] {
  const times = [startTime, ...points.map(({ time }) => time), endTime];
  return pairs(times).filter(([previous, next]) => next - previous > MAX_JOINED_GAP_MS);
}

/**
 * Keeps the lowest and the highest point of each time bucket, so that no peak is lost.
 * Call it on the result of `splitAtGaps`: dropping points widens the intervals between the rest.
 */
export function downsampleSegment(
  segment: readonly HistoryPoint[],
  bucketDurationMs: number,
): HistoryPoint[] {
  const startTime = segment[0]?.time ?? 0;
  const getBucketIndex = ({ time }: HistoryPoint) =>
    Math.floor((time - startTime) / bucketDurationMs);
  const buckets = splitPoints(
    segment,
    (previous, next) => getBucketIndex(previous) !== getBucketIndex(next),
  );
  return buckets.flatMap(selectExtremePoints);
}

function selectExtremePoints(bucket: HistoryPoint[]): HistoryPoint[] {
  // On equal values, the first point is the lowest and the last is the highest.
  const lowest = bucket.reduce((best, point) => (point.value < best.value ? point : best));
  const highest = bucket.reduce((best, point) => (point.value >= best.value ? point : best));
  return bucket.filter((point) => point === lowest || point === highest);
}

function splitPoints(
  points: readonly HistoryPoint[],
  isBoundary: (previous: HistoryPoint, next: HistoryPoint) => boolean,
): HistoryPoint[][] {
  const groups: HistoryPoint[][] = [];
  let group: HistoryPoint[] = [];
  let previous: HistoryPoint | null = null;
  for (const point of points) {
    if (previous === null || isBoundary(previous, point)) {
      group = [];
      groups.push(group);
    }
    group.push(point);
    previous = point;
  }
  return groups;
}

import { memoizeOne } from 'memoize-one';

import { buildConditionsIndex, type ConditionsIndex } from '@/domain/assessment';

import { useConfirmedAt, useLaunchItems } from './useLaunchData';

// Memoised at module level, so that all components share one index.
const getConditionsIndex = memoizeOne(buildConditionsIndex);

export function useConditionsIndex(): ConditionsIndex {
  return getConditionsIndex(
    useLaunchItems('thresholds'),
    useLaunchItems('latestReadings'),
    useLaunchItems('alerts'),
    useConfirmedAt('alerts'),
  );
}

import type { TFunction } from 'i18next';

import type { Band, Measure, Threshold } from '@/api/types';
import { computeLimitMargin } from '@/domain/ranges';
import { findBand } from '@/domain/rating';
import { DISPLAY_DECIMALS, roundsToZero } from '@/domain/readings';

import type { NumberFormatters } from './numberFormatters';

export interface BandFormatters {
  /** The band's label, or its rating if it has none; "Not rated" for a gap between bands. */
  formatBandLabel(band: Band | null): string;
  /** "5.0 to 20.0 m³/s" or "under 5.0 m³/s" */
  formatBandRange(band: Band, measure: Measure): string;
  /** "2.92 m below the upper limit"; null if the bands have no bound. */
  formatLimitMargin(threshold: Threshold, value: number): string | null;
}

export function createBandFormatters(
  t: TFunction,
  { formatValue, formatQuantity }: NumberFormatters,
): BandFormatters {
  return {
    formatBandLabel(band) {
      if (band === null) return t('site.bands.unrated');
      return band.label || t(`conditions.rating.${band.rating}`);
    },

    formatBandRange({ min, max }, measure) {
      if (max === null) {
        return min === null
          ? t('site.bands.unbounded')
          : t('site.bands.above', { min: formatQuantity(min, measure) });
      }
      const upperBound = formatQuantity(max, measure);
      return min === null
        ? t('site.bands.below', { max: upperBound })
        : t('site.bands.between', { min: formatValue(min, measure), max: upperBound });
    },

    formatLimitMargin({ bands, measure }, value) {
      const margin = computeLimitMargin(bands, value);
      if (margin === null) return null;
      const limit = formatQuantity(margin.limit, measure);
      if (roundsToZero(margin.distance, DISPLAY_DECIMALS[measure])) {
        return t('site.ranges.margin.atLimit', { limit });
      }
      // "Above the lower limit" would sound reassuring in a band such as "Too high".
      const [belowKey, aboveKey] =
        findBand(bands, value)?.rating === 'GOOD'
          ? (['belowUpperLimit', 'aboveLowerLimit'] as const)
          : (['belowLimit', 'aboveLimit'] as const);
      const key = margin.isBelowLimit ? belowKey : aboveKey;
      const distance = formatQuantity(margin.distance, measure);
      return t(`site.ranges.margin.${key}`, { distance, limit });
    },
  };
}

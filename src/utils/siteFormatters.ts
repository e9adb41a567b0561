import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import type { Band, Measure, Threshold } from '@/api/types';
import type { HistoryPeriod } from '@/domain/history';
import { computeLimitMargin } from '@/domain/ranges';
import { findBand } from '@/domain/rating';
import { DISPLAY_DECIMALS, roundsToZero } from '@/domain/readings';

import { capitaliseFirstLetter } from './capitaliseFirstLetter';
import type { NumberFormatters } from './numberFormatters';

export interface SiteFormatters {
  /** The band's label, or its rating if it has none; "Not rated" for a gap between bands. */
  formatBandLabel(band: Band | null): string;
  /** "5.0 to 20.0 m³/s" or "under 5.0 m³/s" */
  formatBandRange(band: Band, measure: Measure): string;
  /** "2.92 m below the upper limit"; null if the bands have no bound. */
  formatLimitMargin(threshold: Threshold, value: number): string | null;
  /** "18:00", "Sat 5" or "5 Jun" */
  formatTimeTick(time: number, period: HistoryPeriod): string;
  /** "Today", "Tomorrow" or "Monday" */
  formatForecastDay(time: number, now: number): string;
  /** "18°", or a dash for null. */
  formatTemperature(degreesCelsius: number | null): string;
  /** "12 km/h", or a dash for null. */
  formatWindSpeed(kilometresPerHour: number | null): string;
  /** "8.5 mm", or a dash for null. */
  formatPrecipitation(millimetres: number | null): string;
  /** "34 min" or "1 h 5 min" */
  formatDuration(durationSeconds: number): string;
}

const MISSING_VALUE = '–';

export function createSiteFormatters(
  t: TFunction,
  { formatNumber, formatValue, formatQuantity }: NumberFormatters,
): SiteFormatters {
  const locale = t('common.localeTag');
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'long' });
  const tickFormats: Record<HistoryPeriod, Intl.DateTimeFormat> = {
    '24h': new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit' }),
    '7d': new Intl.DateTimeFormat(locale, { weekday: 'short', day: 'numeric' }),
    '30d': new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' }),
  };

  function formatOptional(value: number | null, decimalCount: number, suffix: string): string {
    return value === null ? MISSING_VALUE : formatNumber(value, decimalCount) + suffix;
  }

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

    formatTimeTick(time, period) {
      const isMidnight = new Date(time).getHours() === 0;
      return tickFormats[period === '24h' && isMidnight ? '7d' : period].format(time);
    },

    formatForecastDay(time, now) {
      const dayOffset = differenceInCalendarDays(time, now);
      if (dayOffset === 0) return t('site.weather.today');
      if (dayOffset === 1) return t('site.weather.tomorrow');
      return capitaliseFirstLetter(weekdayFormat.format(time));
    },

    formatTemperature: (degreesCelsius) => formatOptional(degreesCelsius, 0, '°'),
    formatWindSpeed: (kilometresPerHour) => formatOptional(kilometresPerHour, 0, ' km/h'),
    formatPrecipitation: (millimetres) => formatOptional(millimetres, 1, ' mm'),

    formatDuration(durationSeconds) {
      const totalMinutes = Math.max(1, Math.round(durationSeconds / 60));
      const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
      return t(values.hours > 0 ? 'directions.hoursAndMinutes' : 'directions.minutes', values);
    },
  };
}

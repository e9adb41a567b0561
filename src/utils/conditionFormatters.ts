import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';

import type { Alert, LatestReading } from '@/api/types';
import { isAlertUpcoming } from '@/domain/alerts';
import type { SiteAssessment } from '@/domain/assessment';
import type { RatingResult } from '@/domain/rating';
import { getTrend } from '@/domain/trend';
import type { Warning } from '@/domain/warnings';

import { capitaliseFirstLetter } from './capitaliseFirstLetter';
import type { NumberFormatters } from './numberFormatters';
import type { TimeFormatters } from './timeFormatters';

export interface ConditionFormatters {
  /** "Good"; for UNKNOWN, the cause, such as "No recent data". */
  formatRating(result: RatingResult): string;
  /** "Alert in force" or the band's label; null for UNKNOWN, which gives no verdict. */
  formatRatingDetail(result: RatingResult): string | null;
  /** "Rising fast" or "Release 14:00" */
  formatWarning(warning: Warning, now: number): string;
  /** The site's name, rating, detail and warnings, for screen readers. */
  formatAssessment(assessment: SiteAssessment, now: number): string;
  /** "12.3 m³/s, Rising, 30 min ago", for screen readers. */
  formatReading(reading: LatestReading, now: number): string;
  /** "Today 08:00 to 12:00" */
  formatAlertValidity(alert: Alert, now: number): string;
}

export function createConditionFormatters(
  t: TFunction,
  { formatTime, formatDayAndTime, formatTimestamp, formatAge }: TimeFormatters,
  { formatQuantity }: NumberFormatters,
): ConditionFormatters {
  function formatRating(result: RatingResult): string {
    return result.rating === 'UNKNOWN'
      ? t(`conditions.reason.${result.reason}`)
      : t(`conditions.rating.${result.rating}`);
  }

  function formatRatingDetail(result: RatingResult): string | null {
    if (result.reason === 'ALERT') return t('conditions.reason.ALERT');
    return result.reason === 'BAND' && result.band.label !== '' ? result.band.label : null;
  }

  function formatWarning(warning: Warning, now: number): string {
    if (warning.kind === 'RISING_FAST') return t('conditions.risingFast');
    if (warning.kind === 'POLLUTION') return t('alerts.type.POLLUTION');
    const { type, startsAt } = warning.alert;
    return `${t(`alerts.type.${type}`)} ${formatTimestamp(Date.parse(startsAt), now)}`;
  }

  function formatAssessment({ site, result, warnings }: SiteAssessment, now: number): string {
    const warningLabels = warnings.map((warning) => formatWarning(warning, now));
    return [site.name, formatRating(result), formatRatingDetail(result), ...warningLabels]
      .filter(Boolean)
      .join(', ');
  }

  function formatReading(reading: LatestReading, now: number): string {
    const trend = getTrend(reading, now);
    return [
      formatQuantity(reading.value, reading.measure),
      trend && t(`conditions.trend.${trend.direction}`),
      formatAge(Date.parse(reading.observedAt), now),
    ]
      .filter(Boolean)
      .join(', ');
  }

  function formatAlertValidity(alert: Alert, now: number): string {
    const startTime = Date.parse(alert.startsAt);
    const start = formatDayAndTime(startTime, now);
    if (alert.endsAt === null) {
      return isAlertUpcoming(alert, now)
        ? t('alerts.validity.upcomingOpenEnded', { start })
        : t('alerts.validity.startedOpenEnded', { start });
    }
    const endTime = Date.parse(alert.endsAt);
    return capitaliseFirstLetter(
      isSameDay(startTime, endTime)
        ? t('alerts.validity.sameDay', { start, end: formatTime(endTime) })
        : t('alerts.validity.severalDays', { start, end: formatDayAndTime(endTime, now) }),
    );
  }

  return {
    formatRating,
    formatRatingDetail,
    formatWarning,
    formatAssessment,
    formatReading,
    formatAlertValidity,
  };
}

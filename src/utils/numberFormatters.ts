import type { TFunction } from 'i18next';

import type { Measure } from '@/api/types';
import { DISPLAY_DECIMALS, roundsToZero } from '@/domain/readings';

export interface NumberFormatters {
  formatNumber(value: number, decimalCount: number): string;
  /** "12.3": the measure's precision, without its unit. */
  formatValue(value: number, measure: Measure): string;
  /** "12.3 m³/s" */
  formatQuantity(value: number, measure: Measure): string;
  /** "850 m", "4.2 km" or "81 km" */
  formatDistance(distanceMeters: number): string;
}

export function createNumberFormatters(t: TFunction): NumberFormatters {
  // Constructing an Intl formatter is slow on Hermes, so each is built once.
  const formatsByDecimalCount: Intl.NumberFormat[] = [];

  function formatNumber(value: number, decimalCount: number): string {
    formatsByDecimalCount[decimalCount] ??= new Intl.NumberFormat(t('common.localeTag'), {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    // Intl would print -0.004 as "-0.00".
    return formatsByDecimalCount[decimalCount].format(
      roundsToZero(value, decimalCount) ? 0 : value,
    );
  }

  function formatValue(value: number, measure: Measure): string {
    return formatNumber(value, DISPLAY_DECIMALS[measure]);
  }

  function formatQuantity(value: number, measure: Measure): string {
    return `${formatValue(value, measure)} ${t(`conditions.unit.${measure}`)}`;
  }

  function formatDistance(distanceMeters: number): string {
    const roundedMeters = Math.round(distanceMeters / 10) * 10;
    if (roundedMeters < 1000) return `${formatNumber(roundedMeters, 0)} m`;
    return `${formatNumber(distanceMeters / 1000, distanceMeters < 9950 ? 1 : 0)} km`;
  }

  return { formatNumber, formatValue, formatQuantity, formatDistance };
}

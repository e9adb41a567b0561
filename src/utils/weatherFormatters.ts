import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import { capitaliseFirstLetter } from './capitaliseFirstLetter';
import type { NumberFormatters } from './numberFormatters';

export interface WeatherFormatters {
  /** "Today", "Tomorrow" or "Monday" */
  formatForecastDay(time: number, now: number): string;
  /** "18°", or a dash for null. */
  formatTemperature(degreesCelsius: number | null): string;
  /** "12 km/h", or a dash for null. */
  formatWindSpeed(kilometresPerHour: number | null): string;
  /** "8.5 mm", or a dash for null. */
  formatPrecipitation(millimetres: number | null): string;
}

const MISSING_VALUE = '–';

export function createWeatherFormatters(
  t: TFunction,
  { formatNumber }: NumberFormatters,
): WeatherFormatters {
  const weekdayFormat = new Intl.DateTimeFormat(t('common.localeTag'), { weekday: 'long' });

  function formatOptional(value: number | null, decimalCount: number, suffix: string): string {
    return value === null ? MISSING_VALUE : formatNumber(value, decimalCount) + suffix;
  }

  return {
    formatForecastDay(time, now) {
      const dayOffset = differenceInCalendarDays(time, now);
      if (dayOffset === 0) return t('site.weather.today');
      if (dayOffset === 1) return t('site.weather.tomorrow');
      return capitaliseFirstLetter(weekdayFormat.format(time));
    },

    formatTemperature: (degreesCelsius) => formatOptional(degreesCelsius, 0, '°'),
    formatWindSpeed: (kilometresPerHour) => formatOptional(kilometresPerHour, 0, ' km/h'),
    formatPrecipitation: (millimetres) => formatOptional(millimetres, 1, ' mm'),
  };
}

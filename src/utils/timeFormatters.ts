import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import type { HistoryPeriod } from '@/domain/history';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

/** Every `time` and `now` is in epoch milliseconds. Output is in the device's time zone. */
export interface TimeFormatters {
  /** "09:11" */
  formatTime(time: number): string;
  /** "today 09:11", "yesterday 18:40" or "Fri 4 Jun 16:00" */
  formatDayAndTime(time: number, now: number): string;
  /** Like `formatDayAndTime`, but only "09:11" for today. */
  formatTimestamp(time: number, now: number): string;
  /** "30 min ago" */
  formatAge(time: number, now: number): string;
  /** "18:00", "Sat 5" or "5 Jun" */
  formatTimeTick(time: number, period: HistoryPeriod): string;
  /** "34 min" or "1 h 5 min" */
  formatDuration(durationSeconds: number): string;
}

/** Beyond this distance from today, a date without its year is ambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 180;

export function createTimeFormatters(t: TFunction): TimeFormatters {
  const locale = t('common.localeTag');
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit' });
  const dayOptions = { day: 'numeric', month: 'short' } as const;
  const nearDayFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, weekday: 'short' });
  const distantDayFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });
  const tickFormats: Record<HistoryPeriod, Intl.DateTimeFormat> = {
    '24h': timeFormat,
    '7d': new Intl.DateTimeFormat(locale, { weekday: 'short', day: 'numeric' }),
    '30d': new Intl.DateTimeFormat(locale, dayOptions),
  };

  function formatTime(time: number): string {
    return timeFormat.format(time);
  }

  function formatDayAndTime(time: number, now: number): string {
    const dayOffset = differenceInCalendarDays(time, now);
    const values = { time: formatTime(time) };
    if (dayOffset === 0) return t('time.today', values);
    if (dayOffset === -1) return t('time.yesterday', values);
    if (dayOffset === 1) return t('time.tomorrow', values);
    const dayFormat =
      Math.abs(dayOffset) > MAX_DAYS_WITHOUT_YEAR ? distantDayFormat : nearDayFormat;
    return t('time.dayAndTime', { ...values, day: dayFormat.format(time) });
  }

  function formatTimestamp(time: number, now: number): string {
    return differenceInCalendarDays(time, now) === 0
      ? formatTime(time)
      : formatDayAndTime(time, now);
  }

  function formatAge(time: number, now: number): string {
    const age = now - time;
    if (age < MINUTE_MS) return t('time.justNow');
    if (age < 2 * HOUR_MS) return t('time.minutesAgo', { value: Math.floor(age / MINUTE_MS) });
    if (age < 2 * DAY_MS) return t('time.hoursAgo', { value: Math.floor(age / HOUR_MS) });
    return t('time.daysAgo', { value: Math.floor(age / DAY_MS) });
  }

  function formatTimeTick(time: number, period: HistoryPeriod): string {
    const isMidnight = new Date(time).getHours() === 0;
    return tickFormats[period === '24h' && isMidnight ? '7d' : period].format(time);
  }

  function formatDuration(durationSeconds: number): string {
    const totalMinutes = Math.max(1, Math.round(durationSeconds / 60));
    const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
    return t(values.hours > 0 ? 'directions.hoursAndMinutes' : 'directions.minutes', values);
  }

  return {
    formatTime,
    formatDayAndTime,
    formatTimestamp,
    formatAge,
    formatTimeTick,
    formatDuration,
  };
}

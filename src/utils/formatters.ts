import { memoizeOne } from 'memoize-one';

import { i18n } from '@/locales/i18n';

import { createBandFormatters, type BandFormatters } from './bandFormatters';
import { createConditionFormatters, type ConditionFormatters } from './conditionFormatters';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';
import { createTimeFormatters, type TimeFormatters } from './timeFormatters';
import { createWeatherFormatters, type WeatherFormatters } from './weatherFormatters';

export type Formatters = NumberFormatters &
  TimeFormatters &
  ConditionFormatters &
  BandFormatters &
  WeatherFormatters;

export const getFormatters = memoizeOne((language: string): Formatters => {
  const t = i18n.getFixedT(language);
  const timeFormatters = createTimeFormatters(t);
  const numberFormatters = createNumberFormatters(t);
  return {
    ...timeFormatters,
    ...numberFormatters,
    ...createConditionFormatters(t, timeFormatters, numberFormatters),
    ...createBandFormatters(t, numberFormatters),
    ...createWeatherFormatters(t, numberFormatters),
  };
});

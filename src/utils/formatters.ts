import { memoizeOne } from 'memoize-one';

import { i18n } from '@/locales/i18n';

import { createConditionFormatters, type ConditionFormatters } from './conditionFormatters';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';
import { createSiteFormatters, type SiteFormatters } from './siteFormatters';
import { createTimeFormatters, type TimeFormatters } from './timeFormatters';

export type Formatters = NumberFormatters & TimeFormatters & ConditionFormatters & SiteFormatters;

export const getFormatters = memoizeOne((language: string): Formatters => {
  const t = i18n.getFixedT(language);
  const timeFormatters = createTimeFormatters(t);
  const numberFormatters = createNumberFormatters(t);
  return {
    ...timeFormatters,
    ...numberFormatters,
    ...createConditionFormatters(t, timeFormatters, numberFormatters),
    ...createSiteFormatters(t, numberFormatters),
  };
});

import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DailyForecast } from '@/api/types';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { TemperatureBar } from './TemperatureBar';
import { WEATHER_ICONS } from './weatherIcons';
import { useSiteLayout } from '../useSiteLayout';

interface ForecastRowProps {
  forecast: DailyForecast;
  /** The lowest and highest temperature of all rows, in °C. */
  temperatureDomain: [number, number];
}

/** Both widths are at the default text size. With larger text, the temperatures wrap. */
const MIN_TEXT_WIDTH = 88;
const TEMPERATURE_WIDTH = 30;

export function ForecastRow({ forecast, temperatureDomain }: ForecastRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatForecastDay, formatPrecipitation, formatTemperature } = useFormatters();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { isCompact } = useSiteLayout();
  // parseISO reads a date as local midnight; Date.parse would read it as UTC.
  const day = formatForecastDay(parseISO(forecast.date).getTime(), useNow());
  const condition = t(`site.weather.condition.${forecast.condition}`);
  const precipitation = formatPrecipitation(forecast.precipMm);
  const min = formatTemperature(forecast.minC);
  const max = formatTemperature(forecast.maxC);
  const label = [day, condition, t('site.weather.temperatureRange', { min, max }), precipitation];
  const temperatureStyle = [styles.temperature, { minWidth: TEMPERATURE_WIDTH * fontScale }];

  return (
    <View accessible role="listitem" aria-label={label.join(', ')} style={styles.forecast}>
      <Icon name={WEATHER_ICONS[forecast.condition]} size={32} color={palette.accent} />
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="bodyStrong">{day}</AppText>
        <AppText variant="caption" secondary>
          {forecast.precipMm ? `${condition} · ${precipitation}` : condition}
        </AppText>
      </View>
      <View style={styles.temperatures}>
        <AppText secondary style={temperatureStyle}>
          {min}
        </AppText>
        <TemperatureBar
          forecast={forecast}
          domain={temperatureDomain}
          width={isCompact ? 32 : 64}
        />
        <AppText variant="bodyStrong" style={temperatureStyle}>
          {max}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  texts: { flexGrow: 1 },
  temperatures: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  temperature: { textAlign: 'center' },
});

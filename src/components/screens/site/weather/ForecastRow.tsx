import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DailyForecast } from '@/api/types';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { WEATHER_ICONS } from './weatherIcons';

export function ForecastRow({ forecast }: { forecast: DailyForecast }): ReactElement {
  const { t } = useTranslation();
  const { formatForecastDay, formatPrecipitation, formatTemperature } = useFormatters();
  const palette = usePalette();
  // parseISO reads a date as local midnight; Date.parse would read it as UTC.
  const day = formatForecastDay(parseISO(forecast.date).getTime(), useNow());
  const condition = t(`site.weather.condition.${forecast.condition}`);
  const precipitation = formatPrecipitation(forecast.precipMm);
  const min = formatTemperature(forecast.minC);
  const max = formatTemperature(forecast.maxC);
  const label = [day, condition, t('site.weather.temperatureRange', { min, max }), precipitation];

  return (
    <View accessible role="listitem" aria-label={label.join(', ')} style={styles.forecast}>
      <Icon name={WEATHER_ICONS[forecast.condition]} size={32} color={palette.accent} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="bodyStrong">{day}</AppText>
          <AppText secondary>
            {`${min} / `}
            <AppText variant="bodyStrong">{max}</AppText>
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" secondary>
            {condition}
          </AppText>
          <IconText icon="water-outline">{precipitation}</IconText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  lines: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WeatherSnapshot } from '@/api/types';
import { Icon } from '@/components/icons/Icon';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';

import { WEATHER_ICONS } from './weatherIcons';
import { CaptureAge } from '../CaptureAge';

export function CurrentWeather({ weather }: { weather: WeatherSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { formatPrecipitation, formatTemperature, formatWindSpeed } = useFormatters();
  const { accentTone } = usePalette();

  return (
    <Card style={[styles.card, { backgroundColor: accentTone.background }]}>
      <CaptureAge subject="weather" capturedAt={weather.fetchedAt} />
      <View accessible style={styles.row}>
        <View style={styles.sky}>
          <AppText variant="figure">{formatTemperature(weather.tempC)}</AppText>
          <AppText variant="subheading">{t(`site.weather.condition.${weather.condition}`)}</AppText>
        </View>
        <Icon name={WEATHER_ICONS[weather.condition]} size={64} color={accentTone.text} />
      </View>
      <View style={styles.figures}>
        <WeatherFigure
          icon="weather-windy"
          label={t('site.weather.wind')}
          value={formatWindSpeed(weather.windKmh)}
        />
        <WeatherFigure
          icon="water-outline"
          label={t('site.weather.precipitation')}
          value={formatPrecipitation(weather.precipMm)}
        />
      </View>
    </Card>
  );
}

interface WeatherFigureProps {
  icon: IconName;
  label: string;
  value: string;
}

function WeatherFigure({ icon, label, value }: WeatherFigureProps): ReactElement {
  const palette = usePalette();
  return (
    <Card accessible style={[styles.row, styles.figure, { backgroundColor: palette.background }]}>
      <Icon name={icon} size={20} color={palette.accent} />
      <View>
        <AppText variant="bodyStrong">{value}</AppText>
        <AppText variant="caption" secondary>
          {label}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  sky: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, padding: SPACING.sm, borderRadius: RADIUS.control },
});

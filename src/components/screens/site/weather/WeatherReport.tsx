import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WeatherSnapshot } from '@/api/types';
import { IconBadge } from '@/components/badges/IconBadge';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { ForecastRow } from './ForecastRow';
import { WEATHER_ICONS } from './weatherIcons';
import { CaptureAge } from '../CaptureAge';
import { FigureCard } from '../FigureCard';
import { SectionHeading } from '../SectionHeading';

export function WeatherReport({ weather }: { weather: WeatherSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { formatPrecipitation, formatTemperature, formatWindSpeed } = useFormatters();
  const today = lightFormat(useNow(), 'yyyy-MM-dd');
  // An old snapshot holds days that have passed.
  const forecasts = weather.daily.filter(({ date }) => date >= today);

  return (
    <>
      <CaptureAge subject="weather" capturedAt={weather.fetchedAt} />
      <View accessible style={styles.current}>
        <IconBadge icon={WEATHER_ICONS[weather.condition]} size={76} />
        <View style={styles.currentTexts}>
          <AppText variant="figure">{formatTemperature(weather.tempC)}</AppText>
          <AppText secondary>{t(`site.weather.condition.${weather.condition}`)}</AppText>
        </View>
      </View>
      <FigureCard
        figures={[
          { label: t('site.weather.wind'), value: formatWindSpeed(weather.windKmh) },
          { label: t('site.weather.precipitation'), value: formatPrecipitation(weather.precipMm) },
        ]}
      />
      <SectionHeading>{t('site.weather.forecast')}</SectionHeading>
      {forecasts.length > 0 ? (
        <Card role="list" style={styles.forecasts}>
          {forecasts.map((forecast) => (
            <ForecastRow key={forecast.date} forecast={forecast} />
          ))}
        </Card>
      ) : (
        <AppText secondary>{t('site.weather.forecastExpired')}</AppText>
      )}
      <IconText icon="information-outline">{t('site.weather.rainCaution')}</IconText>
      <IconText icon="copyright">{t('site.weather.credit')}</IconText>
    </>
  );
}

const styles = StyleSheet.create({
  current: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  currentTexts: { flex: 1 },
  forecasts: { gap: SPACING.lg },
});

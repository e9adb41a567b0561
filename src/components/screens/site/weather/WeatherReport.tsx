import { extent } from 'd3-array';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WeatherSnapshot } from '@/api/types';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { SectionHeading } from '@/components/text/SectionHeading';
import { SPACING } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';

import { CurrentWeather } from './CurrentWeather';
import { ForecastRow } from './ForecastRow';

export function WeatherReport({ weather }: { weather: WeatherSnapshot }): ReactElement {
  const { t } = useTranslation();
  const today = lightFormat(useNow(), 'yyyy-MM-dd');
  // An old snapshot holds days that have passed.
  const forecasts = weather.daily.filter(({ date }) => date >= today);
  const temperatures = forecasts.flatMap(({ minC, maxC }) => [minC, maxC]);
  const [lowestC = 0, highestC = 0] = extent(temperatures, (temperature) => temperature);

  return (
    <>
      <CurrentWeather weather={weather} />
      <SectionHeading>{t('site.weather.forecast')}</SectionHeading>
      {forecasts.length > 0 ? (
        <Card role="list" style={styles.forecasts}>
          {forecasts.map((forecast) => (
            <ForecastRow
              key={forecast.date}
              forecast={forecast}
              temperatureDomain={[lowestC, highestC]}
            />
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

const styles = StyleSheet.create({ forecasts: { gap: SPACING.lg } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WeatherSnapshot } from '@/api/types';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { SPACING } from '@/constants/layout';
import { MINUTE_MS } from '@/domain/time';
import { useSiteResource, type SiteResource } from '@/hooks/useSiteResource';
import { weatherCache } from '@/stores/siteCache/siteCaches';

import { WeatherReport } from './WeatherReport';
import { ResourceFailedState } from '../ResourceFailedState';
import { TabPage } from '../TabPage';

const MAX_AGE_MS = 15 * MINUTE_MS;

export function WeatherTab({ siteId }: { siteId: string }): ReactElement {
  const resource = useSiteResource(weatherCache, siteId, MAX_AGE_MS);
  return (
    <TabPage resource={resource}>
      <WeatherContent {...resource} />
    </TabPage>
  );
}

function WeatherContent({ data, error, reloadData }: SiteResource<WeatherSnapshot>): ReactElement {
  const { t } = useTranslation();

  if (data !== null) return <WeatherReport weather={data} />;
  if (error === 'FEATURE_DISABLED') {
    return (
      <EmptyState
        icon="weather-sunny-off"
        title={t('site.weather.disabledTitle')}
        message={t('site.weather.disabledMessage')}
      />
    );
  }
  if (error !== null) {
    return (
      <ResourceFailedState
        title={t('site.weather.failedTitle')}
        message={error === 'UNREACHABLE' ? undefined : t('site.weather.upstreamMessage')}
        onRetry={reloadData}
      />
    );
  }
  return (
    <Skeleton style={styles.placeholder}>
      <SkeletonBlock height={194} />
      <SkeletonBlock height={24} width="35%" />
      <SkeletonBlock height={190} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ placeholder: { gap: SPACING.md } });

import { useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Site } from '@/api/types';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { IconText } from '@/components/text/IconText';
import { SectionHeading } from '@/components/text/SectionHeading';
import { SPACING } from '@/constants/layout';
import { listSiteReadings } from '@/domain/assessment';
import { MINUTE_MS } from '@/domain/time';
import { useConditionsIndex } from '@/hooks/useConditionsIndex';
import { useIsOffline } from '@/hooks/useLaunchData';
import { useSiteResource } from '@/hooks/useSiteResource';
import { webcamCache } from '@/stores/siteCache/siteCaches';

import { WEBCAM_ASPECT_RATIO, WebcamImage } from './WebcamImage';
import { CaptureAge } from '../CaptureAge';
import { LatestReadings } from '../LatestReadings';
import { TabPage } from '../TabPage';
import { useSiteLayout } from '../useSiteLayout';

const MAX_AGE_MS = MINUTE_MS;

export function WebcamTab({ site, webcamId }: { site: Site; webcamId: string }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const resource = useSiteResource(webcamCache, webcamId, isOffline ? null : MAX_AGE_MS);
  const readings = listSiteReadings(site, useConditionsIndex());
  const [isRefreshing, startRefresh] = useTransition();
  const { data: webcam, fetchedAt, error, reloadData } = resource;
  const isLoading = !isOffline && error === null;

  return (
    <TabPage resource={isOffline ? { fetchedAt } : resource}>
      {webcam && (
        <>
          <WebcamImage webcam={webcam} />
          <CaptureAge subject="webcam" capturedAt={webcam.capturedAt} />
          {isOffline && <IconText icon="cloud-off-outline">{t('site.webcam.offline')}</IconText>}
        </>
      )}
      {!webcam && isLoading && <WebcamPlaceholder />}
      {!webcam && !isLoading && (
        <Card style={styles.unavailable}>
          <EmptyState
            icon="webcam-off"
            title={t('images.unavailable')}
            message={t(isOffline ? 'site.webcam.offline' : 'site.webcam.unavailableMessage')}
          />
        </Card>
      )}
      <Button
        variant="secondary"
        icon="refresh"
        label={t('site.webcam.refresh')}
        disabled={isOffline}
        busy={isRefreshing}
        onPress={() => startRefresh(reloadData)}
        style={styles.refreshButton}
      />
      {readings.length > 0 && (
        <>
          <SectionHeading>{t('site.webcam.readingsTitle')}</SectionHeading>
          <LatestReadings readings={readings} />
        </>
      )}
      {webcam && <IconText icon="information-outline">{t('site.webcam.caution')}</IconText>}
    </TabPage>
  );
}

function WebcamPlaceholder(): ReactElement {
  const { contentWidth } = useSiteLayout();
  return (
    <Skeleton style={styles.placeholder}>
      <SkeletonBlock height={contentWidth / WEBCAM_ASPECT_RATIO} />
      <SkeletonBlock height={18} width="60%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  unavailable: { padding: 0 },
  refreshButton: { marginBottom: SPACING.sm },
  placeholder: { gap: SPACING.md },
});

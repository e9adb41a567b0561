import { useNavigation } from '@react-navigation/native';
import { useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Webcam } from '@/api/types';
import { Button } from '@/components/buttons/Button';
import { ExpandableImage } from '@/components/images/ExpandableImage';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { IconText } from '@/components/text/IconText';
import { SPACING } from '@/constants/layout';
import { MINUTE_MS } from '@/domain/time';
import { useIsOffline } from '@/hooks/useLaunchData';
import { useSiteResource } from '@/hooks/useSiteResource';
import { webcamCache } from '@/stores/siteCache/siteCaches';

import { CaptureAge } from '../CaptureAge';
import { TabPage } from '../TabPage';
import { useSiteLayout } from '../useSiteLayout';

const MAX_AGE_MS = MINUTE_MS;
const ASPECT_RATIO = 16 / 9;

export function WebcamTab({ webcamId }: { webcamId: string }): ReactElement {
  const { t } = useTranslation();
  const { contentWidth } = useSiteLayout();
  const isOffline = useIsOffline();
  const resource = useSiteResource(webcamCache, webcamId, isOffline ? null : MAX_AGE_MS);
  const [isRefreshing, startRefresh] = useTransition();
  const { data: webcam, fetchedAt, error, reloadData } = resource;
  const isUnavailable = webcam === null && (isOffline || error !== null);

  const refreshButton = (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('site.webcam.refresh')}
      disabled={isOffline}
      busy={isRefreshing}
      onPress={() => startRefresh(reloadData)}
    />
  );

  return (
    <TabPage resource={isOffline ? { fetchedAt } : resource}>
      {webcam && (
        <>
          <WebcamImage webcam={webcam} />
          <CaptureAge subject="webcam" capturedAt={webcam.capturedAt} />
          {refreshButton}
          {isOffline && <IconText icon="cloud-off-outline">{t('site.webcam.offline')}</IconText>}
        </>
      )}
      {isUnavailable && (
        <EmptyState
          icon="webcam-off"
          title={t('images.unavailable')}
          message={t(isOffline ? 'site.webcam.offline' : 'site.webcam.unavailableMessage')}
        >
          {refreshButton}
        </EmptyState>
      )}
      {!webcam && !isUnavailable && (
        <Skeleton style={styles.placeholder}>
          <SkeletonBlock height={contentWidth / ASPECT_RATIO} />
          <SkeletonBlock height={18} width="60%" />
        </Skeleton>
      )}
    </TabPage>
  );
}

function WebcamImage({ webcam }: { webcam: Webcam }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const image = { url: webcam.imageUrl, label: t('site.webcam.image') };
  return (
    <ExpandableImage
      {...image}
      contentFit="contain"
      style={styles.image}
      onExpand={() => navigation.navigate('ImageViewer', { images: [image] })}
    />
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: ASPECT_RATIO },
  placeholder: { gap: SPACING.md },
});

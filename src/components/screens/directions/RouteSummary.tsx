import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { IconParagraph } from '@/components/layout/IconParagraph';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useLaunchData';
import type { RoutingResult } from '@/services/routing';

interface RouteSummaryProps {
  /** Null while the request is pending. */
  result: RoutingResult | null;
  startDescription: string;
  onChangeStart: () => void;
  onRetry: () => void;
}

export function RouteSummary({
  result,
  startDescription,
  onChangeStart,
  onRetry,
}: RouteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const isOffline = useIsOffline();

  if (result === null) {
    return (
      <Skeleton style={styles.placeholder}>
        <SkeletonBlock height={40} width="55%" />
        <SkeletonBlock height={22} width="75%" />
        <SkeletonBlock height={50} />
      </Skeleton>
    );
  }
  const { status } = result;
  return (
    <>
      {status === 'FOUND' ? (
        <View accessible>
          <AppText variant="figure">
            {formatDuration(result.route.durationSeconds)}
            <AppText variant="subheading" secondary>
              {` · ${formatDistance(result.route.distanceMeters)}`}
            </AppText>
          </AppText>
          <AppText variant="bodySmall">{startDescription}</AppText>
          <AppText variant="footnote" secondary>
            {t('directions.credit')}
          </AppText>
        </View>
      ) : (
        <IconParagraph
          icon={status === 'NO_ROUTE' ? 'sign-direction-remove' : 'cloud-off-outline'}
          title={t(`directions.failure.${status}.title`)}
          body={t(`directions.failure.${status}.message`)}
        />
      )}
      {status === 'UNAVAILABLE' && (
        <Button icon="refresh" label={t('common.retry')} disabled={isOffline} onPress={onRetry} />
      )}
      {(status === 'FOUND' || status === 'NO_ROUTE') && (
        <Button
          variant="secondary"
          icon="map-marker-plus-outline"
          label={t('directions.changeStart')}
          disabled={isOffline}
          onPress={onChangeStart}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ placeholder: { gap: SPACING.md } });

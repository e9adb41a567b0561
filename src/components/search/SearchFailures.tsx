import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconText } from '@/components/text/IconText';
import { SPACING } from '@/constants/layout';
import type { LoadStatus } from '@/hooks/useLaunchData';

interface SearchFailuresProps {
  siteStatus: LoadStatus;
  townStatus: LoadStatus;
}

/** Names what the search does not cover, so that a missing result is not taken for a typo. */
export function SearchFailures({ siteStatus, townStatus }: SearchFailuresProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      {siteStatus === 'failed' && (
        <IconText icon="cloud-off-outline">{t('search.sitesFailed')}</IconText>
      )}
      {townStatus === 'failed' && (
        <IconText icon="map-marker-off-outline">{t('search.townsFailed')}</IconText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
});

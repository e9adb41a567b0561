import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { DataAge } from '@/components/states/DataAge';
import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/constants/layout';

import type { LocateControl } from '../useLocateUser';

interface NearbyHeaderProps {
  title: string;
  locateControl: LocateControl;
}

export function NearbyHeader({ title, locateControl }: NearbyHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <RoundButton
          flat
          icon="crosshairs-gps"
          label={t('nearby.useMyPosition')}
          busy={locateControl.isLocating}
          onPress={locateControl.locateUser}
        />
      </View>
      <DataAge />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  // The button is taller than the title.
  titleRow: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1 },
});

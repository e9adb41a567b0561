import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { RoundButton } from '@/components/buttons/RoundButton';
import { DataAge } from '@/components/states/DataAge';
import { SPACING } from '@/constants/layout';
import { useIsOffline, useLastSyncAt } from '@/hooks/useLaunchData';

import { FloatingPill } from './FloatingPill';
import type { LocateControl } from './useLocateUser';

/** The data age and the round buttons. Offline, the banner gives the age instead. */
export function MapControls({ isLocating, locateUser }: LocateControl): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasData = useLastSyncAt() !== null;
  const isOffline = useIsOffline();
  return (
    <Animated.View layout={LinearTransition} style={styles.row}>
      {hasData && !isOffline && (
        <FloatingPill>
          <DataAge />
        </FloatingPill>
      )}
      <View style={styles.buttons}>
        <RoundButton
          icon="information-outline"
          label={t('map.openRatingGuide')}
          onPress={() => navigation.navigate('RatingGuide')}
        />
        <RoundButton
          icon="crosshairs-gps"
          label={t('map.locate')}
          busy={isLocating}
          onPress={locateUser}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginStart: 'auto' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { RoundButton } from '@/components/buttons/RoundButton';
import { DataAge } from '@/components/states/DataAge';
import { SPACING } from '@/constants/layout';
import { useIsOffline, useLastSyncAt } from '@/hooks/useLaunchData';

import { FloatingPill } from './FloatingPill';
import type { LocateControl } from './useLocateUser';

/** The location button and the data age. Offline, the banner gives the age instead. */
export function MapControls({ isLocating, locateUser }: LocateControl): ReactElement {
  const { t } = useTranslation();
  const hasData = useLastSyncAt() !== null;
  const isOffline = useIsOffline();
  return (
    <Animated.View layout={LinearTransition} style={styles.row}>
      <RoundButton
        icon="crosshairs-gps"
        label={t('map.locate')}
        busy={isLocating}
        onPress={locateUser}
      />
      {hasData && !isOffline && (
        <FloatingPill>
          <DataAge />
        </FloatingPill>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
});

import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import type { Site } from '@/api/types';
import { Icon } from '@/components/icons/Icon';
import { SiteRow } from '@/components/previews/SiteRow';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { useSelectedActivity } from '@/hooks/useSelectedActivity';
import { useSiteAssessment } from '@/hooks/useSiteAssessment';

import { Sparkline } from './Sparkline';

interface FavouriteRowProps {
  site: Site;
  index: number;
  rowCount: number;
  isTouching: SharedValue<boolean>;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function FavouriteRow({
  site,
  index,
  rowCount,
  isTouching,
  onMove,
}: FavouriteRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const activity = useSelectedActivity();
  const { reading } = useSiteAssessment(site, activity);
  const activateDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('favourites.moveUp') }] : []),
    ...(index < rowCount - 1 ? [{ name: 'moveDown', label: t('favourites.moveDown') }] : []),
  ];

  function startDrag(): void {
    // A quick tap can be reported after its touch has ended, and nothing would end that drag.
    if (!isTouching.get()) return;
    activateDrag();
    void Haptics.selectionAsync();
  }

  return (
    <View
      testID="favourite-row"
      style={[
        styles.row,
        isDragged && { backgroundColor: palette.floating, boxShadow: palette.shadow },
      ]}
    >
      <View style={styles.site}>
        <SiteRow
          site={site}
          activity={activity}
          chart={reading && <Sparkline site={site} measure={reading.measure} />}
          onPress={() => navigation.navigate('Site', { siteId: site.id })}
          onLongPress={startDrag}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onMove(index, actionName === 'moveUp' ? index - 1 : index + 1)
          }
        />
      </View>
      {rowCount > 1 && (
        // Screen readers skip the handle and use the row's move actions.
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={startDrag}
          style={styles.handle}
        >
          <Icon name="drag-horizontal-variant" size={22} color={palette.textDisabled} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the corners of a dragged row, which is enlarged, on screen.
  row: { flexDirection: 'row', marginHorizontal: SPACING.sm, borderRadius: RADIUS.card },
  site: { flex: 1, marginStart: -SPACING.sm },
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    // Overlaps the padding of `SiteRow`.
    marginStart: -SPACING.xl,
    marginEnd: -SPACING.xs,
  },
});

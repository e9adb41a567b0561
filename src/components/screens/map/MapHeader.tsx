import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActivitySelector } from '@/components/buttons/ActivitySelector';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { ClearSearchButton } from '@/components/search/ClearSearchButton';
import { searchBarStyles } from '@/components/search/searchBarStyles';
import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import type { Town } from '@/domain/map/gazetteer';

interface MapHeaderProps {
  town: Town | undefined;
  isListShown: boolean;
  onOpenSearch: () => void;
  onClearTown: () => void;
  onToggleList: () => void;
}

/** Floats over the map, and stays in position when the list replaces the map. */
export function MapHeader({
  town,
  isListShown,
  onOpenSearch,
  onClearTown,
  onToggleList,
}: MapHeaderProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const barFill = isListShown
    ? { backgroundColor: palette.surface }
    : { backgroundColor: palette.floating, boxShadow: palette.shadow };

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <View style={styles.row}>
        <View style={[styles.bar, barFill]}>
          <Touchable
            label={[t('search.placeholder'), town?.name].filter(Boolean).join(', ')}
            onPress={onOpenSearch}
            style={[searchBarStyles.bar, styles.fill]}
          >
            <Icon name="magnify" size={22} />
            <AppText
              secondary={!town}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.fill}
            >
              {town?.name ?? t('search.placeholder')}
            </AppText>
          </Touchable>
          {town && <ClearSearchButton onPress={onClearTown} />}
        </View>
        <RoundButton
          flat={isListShown}
          icon={isListShown ? 'map-outline' : 'format-list-bulleted'}
          label={isListShown ? t('map.showMap') : t('map.showList')}
          onPress={onToggleList}
        />
      </View>
      <ActivitySelector floating={!isListShown} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  bar: { flex: 1, flexDirection: 'row', borderRadius: RADIUS.control },
  fill: { flex: 1 },
});

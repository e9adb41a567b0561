import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { COMPACT_MAX_FONT_SCALE, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/text/fonts';
import { usePalette } from '@/context/ThemeContext';

import { ClearSearchButton } from './ClearSearchButton';
import { searchBarStyles } from './searchBarStyles';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({
  query,
  onChangeQuery,
  autoFocus = false,
  style,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[searchBarStyles.bar, { backgroundColor: palette.surface }, style]}>
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={palette.textSecondary}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        cursorColor={palette.accent}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.input, { color: palette.textPrimary }]}
      />
      {query !== '' && <ClearSearchButton onPress={() => onChangeQuery('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

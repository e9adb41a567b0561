import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Site } from '@/api/types';
import { Screen } from '@/components/layout/Screen';
import { SearchField } from '@/components/search/SearchField';
import { SearchResultList } from '@/components/search/SearchResultList';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import type { Town } from '@/domain/map/gazetteer';
import { useAndroidBack } from '@/hooks/useAndroidBack';

interface StartSearchProps {
  onSelect: (result: Site | Town) => void;
  onClose: () => void;
}

/** Covers the map, which stays mounted and so keeps its camera. */
export function StartSearch({ onSelect, onClose }: StartSearchProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [query, setQuery] = useState('');
  useAndroidBack(true, onClose);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}>
      <Screen title={t('directions.start')} onBack={onClose}>
        <SearchField autoFocus query={query} onChangeQuery={setQuery} style={styles.field} />
        <SearchResultList query={query} onSelectSite={onSelect} onSelectTown={onSelect} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});

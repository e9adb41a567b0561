import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Site } from '@/api/types';
import type { RootStackParamList } from '@/app/routeParams';
import { RoundButton } from '@/components/buttons/RoundButton';
import { SearchField } from '@/components/search/SearchField';
import { SearchResultList } from '@/components/search/SearchResultList';
import { SPACING } from '@/constants/layout';
import type { Town } from '@/domain/map/gazetteer';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  function openSite(site: Site): void {
    Keyboard.dismiss();
    navigation.navigate('Site', { siteId: site.id });
  }

  function showTown(town: Town): void {
    navigation.popTo('Tabs', { screen: 'Map', params: { town } });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <RoundButton
          flat
          icon="chevron-left"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <SearchField autoFocus query={query} onChangeQuery={setQuery} style={styles.fill} />
      </View>
      <SearchResultList query={query} onSelectSite={openSite} onSelectTown={showTown} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});

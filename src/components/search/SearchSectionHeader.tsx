import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DataAge } from '@/components/states/DataAge';
import { SectionHeading } from '@/components/text/SectionHeading';
import { SPACING } from '@/constants/layout';

export function SearchSectionHeader({ section }: { section: 'sites' | 'towns' }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <SectionHeading>{t(`search.${section}`)}</SectionHeading>
      {section === 'sites' && <DataAge />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});

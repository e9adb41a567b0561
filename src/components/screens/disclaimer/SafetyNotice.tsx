import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconParagraph } from '@/components/layout/IconParagraph';
import { SPACING } from '@/constants/layout';

const NOTICE_POINTS = [
  { key: 'levels', icon: 'waves-arrow-up' },
  { key: 'data', icon: 'information-outline' },
  { key: 'care', icon: 'lifebuoy' },
] as const;

export function SafetyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {NOTICE_POINTS.map(({ key, icon }) => (
        <IconParagraph
          key={key}
          icon={icon}
          title={t(`disclaimer.${key}.title`)}
          body={t(`disclaimer.${key}.body`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.lg } });

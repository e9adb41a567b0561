import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

import { AppText } from './AppText';

/** A secondary caption with a leading icon. */
export function IconText({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Icon inline name={icon} size={16} color={palette.textSecondary} />
      <AppText variant="caption" secondary style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

interface LinkChipProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function LinkChip({ label, icon, onPress }: LinkChipProps): ReactElement {
  const { background, separator, textSecondary } = usePalette();
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: background, borderColor: separator }]}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <Icon name={icon} size={18} color={textSecondary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: 18,
  },
  label: { flexShrink: 1 },
});

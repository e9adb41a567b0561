import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

interface SettingsRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  icon: IconName;
  title: string;
  description?: string;
  /** Colours the icon and the title. */
  color?: string;
  trailingIcon?: IconName;
  /** Drawn at the end of the row. */
  children?: ReactNode;
  /** Without it, the row is plain text. */
  onPress?: () => void;
}

export function SettingsRow({
  icon,
  title,
  description,
  color,
  trailingIcon,
  children,
  ...pressableProps
}: SettingsRowProps): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      <Icon name={icon} color={color ?? palette.accent} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" secondary>
            {description}
          </AppText>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={palette.textSecondary} />}
      {children}
    </>
  );

  if (!pressableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={title} accessibilityHint={description} style={styles.row} {...pressableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});

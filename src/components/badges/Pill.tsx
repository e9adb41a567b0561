import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors/palette';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';

interface PillProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Pill({ label, icon, tone }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tone.background }]}>
      <Icon inline name={icon} size={14} color={tone.text} />
      <AppText variant="captionStrong" color={tone.text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.sm,
    paddingEnd: 10,
    paddingVertical: SPACING.xs,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
});

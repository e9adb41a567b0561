import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors/palette';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';

interface NoticeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Adds a chevron, for a notice inside a `Touchable`. */
  isLink?: boolean;
}

/** A tinted block that reports a hazard. */
export function Notice({ icon, tone, title, message, isLink = false }: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, { backgroundColor: tone.background }]}>
      <Icon name={icon} color={tone.text} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={tone.text}>
          {title}
        </AppText>
        <AppText variant="caption" color={tone.text}>
          {message}
        </AppText>
      </View>
      {isLink && <Icon name="chevron-right" size={20} color={tone.text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/badges/IconBadge';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors/palette';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';

interface IconParagraphProps {
  icon: IconName;
  title: string;
  body: string;
  tone?: Tone;
}

export function IconParagraph({ icon, title, body, tone }: IconParagraphProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="bodySmall" secondary>
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});

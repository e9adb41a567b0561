import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/badges/Pill';
import { IconText } from '@/components/text/IconText';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { STALE_AGE_MS } from '@/domain/readings';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

interface CaptureAgeProps {
  subject: 'weather' | 'webcam';
  /** When the server captured the data, which can be long before the app fetched it. */
  capturedAt: string;
}

export function CaptureAge({ subject, capturedAt }: CaptureAgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatTimestamp } = useFormatters();
  const palette = usePalette();
  const now = useNow();
  const time = Date.parse(capturedAt);
  const timestamp = t(`site.${subject}.captured`, { time: formatTimestamp(time, now) });

  return (
    <View style={styles.lines}>
      {now - time > STALE_AGE_MS && (
        <Pill
          label={t(`site.${subject}.outOfDate`)}
          icon="clock-alert-outline"
          tone={palette.rating.UNKNOWN}
        />
      )}
      <IconText icon="clock-outline">{`${timestamp} · ${formatAge(time, now)}`}</IconText>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { alignItems: 'flex-start', gap: SPACING.xs } });

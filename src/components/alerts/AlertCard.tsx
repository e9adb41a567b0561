import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert, AlertType } from '@/api/types';
import { IconBadge } from '@/components/badges/IconBadge';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { ALERT_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import type { Rating } from '@/domain/rating';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

export const ALERT_TONES: Record<AlertType, Rating> = {
  CLOSURE: 'NOT_PRACTICABLE',
  RELEASE: 'CAUTION',
  POLLUTION: 'CAUTION',
  WORKS: 'UNKNOWN',
  OTHER: 'UNKNOWN',
};

export function AlertCard({ alert, children }: PropsWithChildren<{ alert: Alert }>): ReactElement {
  const { t } = useTranslation();
  const { formatAlertValidity } = useFormatters();
  const now = useNow();
  const tone = usePalette().rating[ALERT_TONES[alert.type]];

  return (
    <Card>
      <View style={styles.header}>
        <IconBadge icon={ALERT_ICONS[alert.type]} tone={tone} size={36} />
        <View style={styles.origin}>
          <AppText variant="captionStrong" color={tone.text}>
            {t(`alerts.type.${alert.type}`)}
          </AppText>
          <AppText variant="caption" secondary>
            {`${t(`conditions.source.${alert.source}`)} · ${alert.organisationName}`}
          </AppText>
        </View>
      </View>
      <AppText variant="bodyStrong" role="heading">
        {alert.title}
      </AppText>
      <IconText icon="clock-outline">{formatAlertValidity(alert, now)}</IconText>
      {alert.body !== '' && <AppText variant="bodySmall">{alert.body}</AppText>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  origin: { flex: 1 },
});

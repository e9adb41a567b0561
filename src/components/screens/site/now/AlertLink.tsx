import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@/api/types';
import { ALERT_TONES } from '@/components/alerts/AlertCard';
import { Touchable } from '@/components/buttons/Touchable';
import { ALERT_ICONS } from '@/constants/icons';
import { usePalette } from '@/context/ThemeContext';
import { isAlertUpcoming } from '@/domain/alerts';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { Notice } from '../Notice';
import type { SiteTabNavigation } from '../siteTabParams';

/** An alert's summary. A tap opens the Info tab, which has its full text. */
export function AlertLink({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const { formatAlertValidity } = useFormatters();
  const palette = usePalette();
  const navigation = useNavigation<SiteTabNavigation>();
  const now = useNow();

  const title = isAlertUpcoming(alert, now)
    ? t('site.now.plannedAlert', { title: alert.title })
    : alert.title;
  const message = `${t(`alerts.type.${alert.type}`)} · ${formatAlertValidity(alert, now)}`;

  return (
    <Touchable
      label={`${title}, ${message}`}
      accessibilityHint={t('site.now.alertHint')}
      onPress={() => navigation.jumpTo('Info')}
    >
      <Notice
        isLink
        icon={ALERT_ICONS[alert.type]}
        tone={palette.rating[ALERT_TONES[alert.type]]}
        title={title}
        message={message}
      />
    </Touchable>
  );
}

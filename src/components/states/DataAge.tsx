import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/text/AppText';
import { OfflineBanner } from '@/components/toast/OfflineBanner';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline, useLastSyncAt } from '@/hooks/useLaunchData';
import { useNow } from '@/hooks/useNow';

/** "Updated 09:40" for the launch data, or the offline banner. */
export function DataAge(): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const now = useNow();
  const lastSyncAt = useLastSyncAt();
  const isOffline = useIsOffline();

  if (lastSyncAt === null) return null;
  if (isOffline) return <OfflineBanner />;
  return (
    <AppText variant="caption" secondary maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
      {t('connection.updated', { time: formatTimestamp(lastSyncAt, now) })}
    </AppText>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline, useLastSyncAt } from '@/hooks/useLaunchData';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { useNow } from '@/hooks/useNow';

interface OfflineBannerProps {
  /** For data other than the launch data. */
  fetchedAt?: number;
}

/** Shows the age of the cached data while it cannot be refreshed. A tap retries. */
export function OfflineBanner({ fetchedAt }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { toast } = usePalette();
  const { formatTimestamp } = useFormatters();
  const { isRefreshing, refreshData } = useManualRefresh();
  const now = useNow();
  const lastSyncAt = useLastSyncAt();
  const isOffline = useIsOffline();

  if (!isOffline || lastSyncAt === null) return null;

  const time = formatTimestamp(fetchedAt ?? lastSyncAt, now);
  const message = t('connection.offlineSince', { time });
  return (
    <Touchable
      label={message}
      accessibilityHint={t('connection.retryHint')}
      onPress={refreshData}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: toast.background }]}>
        {isRefreshing ? (
          <ActivityIndicator size={18} color={toast.text} aria-hidden />
        ) : (
          <Icon name="cloud-off-outline" size={18} color={toast.text} />
        )}
        <AppText
          variant="label"
          color={toast.text}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: 18,
  },
  message: { flexShrink: 1 },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PullToRefresh } from '@/components/states/PullToRefresh';
import { AppText } from '@/components/text/AppText';
import { OfflineBanner } from '@/components/toast/OfflineBanner';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline, useLastSyncAt } from '@/hooks/useLaunchData';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { useNow } from '@/hooks/useNow';
import type { SiteResource } from '@/hooks/useSiteResource';

interface TabPageProps extends PropsWithChildren {
  /** The tab's own data. Without it, the tab shows only launch data. */
  resource?: Pick<SiteResource<unknown>, 'fetchedAt'> & { reloadData?: () => Promise<void> };
  /** Height of the page's part that lies below the screen's edge. */
  hiddenHeight?: number;
}

/** A tab's scrolling content, with pull to refresh, the offline banner and the age of its data. */
export function TabPage({ resource, hiddenHeight = 0, children }: TabPageProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const isOffline = useIsOffline();
  const lastSyncAt = useLastSyncAt();
  const { isRefreshing, refreshData } = useManualRefresh(resource?.reloadData);
  const fetchedAt = resource ? resource.fetchedAt : lastSyncAt;
  const paddingBottom = hiddenHeight + insets.bottom + SPACING.lg;

  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refreshData} />}
    >
      {isOffline && (
        <View style={styles.banner}>
          <OfflineBanner fetchedAt={fetchedAt ?? undefined} />
        </View>
      )}
      {children}
      {fetchedAt !== null && !isOffline && (
        <AppText variant="caption" secondary style={styles.age}>
          {t('connection.updated', { time: formatTimestamp(fetchedAt, now) })}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  banner: { alignItems: 'center', marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  age: { marginTop: 'auto', textAlign: 'center' },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WaterEmblem } from '@/components/illustrations/WaterEmblem';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** An empty or error state, with its actions as children. Put it in a view that scrolls. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.container}>
      <WaterEmblem icon={icon} size={isCompact ? 64 : 88} />
      <View style={styles.texts}>
        <AppText variant="headingSmall" role="heading" style={styles.text}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText secondary style={styles.text}>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.xl,
  },
  texts: { width: '100%', maxWidth: 320, gap: SPACING.sm },
  text: { textAlign: 'center' },
});

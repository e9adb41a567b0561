import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SiteKind } from '@/api/types';
import { Landscape } from '@/components/illustrations/Landscape';
import { SPACING } from '@/constants/layout';

import { Card } from './Card';

/** A card with a drawn river or lake across its top. */
export function LandscapeCard({
  kind,
  children,
}: PropsWithChildren<{ kind: SiteKind }>): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.banner}>
        <Landscape kind={kind} />
      </View>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: 0, gap: 0 },
  banner: { width: '100%', aspectRatio: 2 },
  content: { gap: SPACING.sm, padding: SPACING.lg },
});

import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';

export const siteRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  thumbnail: { width: 96, maxWidth: '27%', height: 96, borderRadius: RADIUS.control },
  details: { flex: 1, gap: SPACING.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { usePalette } from '@/context/ThemeContext';

/** A card with a separator between its rows. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const borderColor = usePalette().separator;
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && [styles.separated, { borderColor }]}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  separated: { borderTopWidth: 1 },
});

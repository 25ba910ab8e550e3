import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Columns } from './Columns';

/** The last row of a card, which holds its link buttons. */
export function CardActions({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Columns minColumnWidth={110}>{children}</Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' own height replaces the card's bottom padding.
  row: { marginBottom: -spacing.gutter, borderTopWidth: 1, borderTopColor: colors.border },
});

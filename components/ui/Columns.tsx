import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/constants/theme';

interface ColumnsProps {
  /** Columns that would be narrower, at the user's font size, wrap to their own rows. */
  minColumnWidth?: number;
  children: ReactNode;
}

export function Columns({ minColumnWidth = 130, children }: ColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  column: { flexGrow: 1 },
});

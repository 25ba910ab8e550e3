import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';

/** Holds the search bar and the filter chips above a list. */
export function FilterBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { gap: spacing.small, paddingTop: spacing.cardGap, paddingHorizontal: spacing.gutter },
});

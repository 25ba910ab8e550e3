import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

/** The scrolling body of a screen. Pulling it down refetches the screen's queries. */
export function ScreenContent({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.cardGap, padding: spacing.gutter },
});

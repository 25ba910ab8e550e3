import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

/** The scrolling body of a screen. Pulling it down refetches the screen's queries. */
export function ScreenContent({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.sectionGap}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.cardGap, padding: spacing.gutter },
});

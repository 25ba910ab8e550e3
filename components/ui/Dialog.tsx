import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer: ReactNode;
  children: ReactNode;
}

export function Dialog({ title, onClose, footer, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      onClose={onClose}
      style={[styles.overlay, { paddingBottom: insets.bottom + spacing.gutter }]}
    >
      <View style={styles.dialog}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: spacing.gutter },
  dialog: {
    flexShrink: 1,
    gap: spacing.gutter,
    padding: 20,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.cardGap },
});

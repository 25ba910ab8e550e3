import { createContext, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '@/constants/theme';

/** The space to keep around a field's control, for its label above and its hint or error below. */
const FIELD_CLEARANCE = 44;

/** Scrolls a field's control into view. Undefined in a dialog. */
export const ScrollToFieldContext = createContext<((control: View) => void) | undefined>(undefined);

interface FormScrollViewProps {
  /** The height of the footer that stays above the keyboard. */
  footerHeight: number;
  children: ReactNode;
}

/** Keeps the focused text field above the keyboard and the footer. */
export function FormScrollView({ footerHeight, children }: FormScrollViewProps): ReactNode {
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);

  function scrollToField(control: View): void {
    if (!content.current) return;
    control.measureLayout(content.current, (_left, top) =>
      scrollView.current?.scrollTo({ y: Math.max(top - FIELD_CLEARANCE, 0) }),
    );
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollView}
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: spacing.gutter, padding: spacing.gutter },
});

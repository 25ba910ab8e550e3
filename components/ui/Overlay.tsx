import { use, type ReactNode } from 'react';
import {
  BackHandler,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LockBoundary } from '@/components/appLock/LockBoundary';
import { colors, spacing } from '@/constants/theme';
import { AppLockContext } from '@/context/AppLockContext';

interface OverlayProps {
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A dimmed layer that stays above the keyboard. A tap outside and Android's Back close it. */
export function Overlay({ onClose, style, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isLocked = use(AppLockContext) !== null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={isLocked ? BackHandler.exitApp : onClose}
    >
      <LockBoundary>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <View style={[styles.content, { paddingTop: insets.top + spacing.gutter }, style]}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </LockBoundary>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1 },
});

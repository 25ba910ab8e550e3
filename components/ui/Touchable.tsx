import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/constants/theme';

interface TouchableProps extends PressableProps {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** A touch target of at least 44 points that dims while it is pressed or disabled. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});

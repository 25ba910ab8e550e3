import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAccentColor } from '@/context/AccentColorContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'neutral' | 'danger' | 'link';

/** The other variants take the section's color. */
const FIXED_COLORS: Partial<Record<ButtonVariant, string>> = {
  neutral: colors.textSecondary,
  danger: colors.danger,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const accentColor = useAccentColor();
  const color = FIXED_COLORS[variant] ?? accentColor;
  const labelColor = variant === 'primary' ? colors.textOnAccent : color;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'link' && [styles.bordered, { borderColor: color }],
        variant === 'primary' && { backgroundColor: color },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={labelColor} />}
      {icon && !isLoading && <Icon name={icon} color={labelColor} />}
      <AppText
        variant={variant === 'link' ? 'label' : 'bodyStrong'}
        color={labelColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  bordered: {
    minHeight: sizes.control,
    padding: spacing.tiny,
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

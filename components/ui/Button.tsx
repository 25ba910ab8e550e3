import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAccentColor } from '@/context/AccentColorContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'outline' | 'danger' | 'link';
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
  const color = variant === 'danger' ? colors.danger : accentColor;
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
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.tiny,
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography } from '@/constants/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps): ReactNode {
  return (
    <Text
      {...props}
      style={[styles.text, typography[variant], color !== undefined && { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text },
});

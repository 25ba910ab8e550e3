import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { formatMoney } from '@/utils/format';
import { AppText, type AppTextProps } from './AppText';

interface MoneyTextProps extends AppTextProps {
  cents: number;
}

/** An amount on one line, in tabular figures. A negative amount is red. */
export function MoneyText({
  cents,
  variant = 'bodyStrong',
  color,
  style,
  ...props
}: MoneyTextProps): ReactNode {
  return (
    <AppText
      {...props}
      variant={variant}
      color={cents < 0 ? colors.danger : color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.amount, style]}
    >
      {formatMoney(cents)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});

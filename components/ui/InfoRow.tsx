import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';

interface InfoRowProps {
  label: string;
  /** Plain text, or an element such as `MoneyText`. */
  children: ReactNode;
}

/** A label and its value. A value that does not fit beside the label moves below it. */
export function InfoRow({ label, children }: InfoRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="secondary">{label}</AppText>
      <View style={styles.value}>
        {typeof children === 'string' ? <AppText>{children}</AppText> : children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gutter,
    rowGap: 2,
    paddingVertical: spacing.tiny,
  },
  value: { marginLeft: 'auto', maxWidth: '100%' },
});

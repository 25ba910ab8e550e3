import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';

interface RecordSummaryProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** Names the record that a dialog acts on. */
export function RecordSummary({ title, subtitle, children }: RecordSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <AppText variant="bodyStrong">{title}</AppText>
      {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: 2,
    padding: spacing.cardGap,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
});

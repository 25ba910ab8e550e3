import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void } | false;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={56} color={colors.iconMuted} />
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="secondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: 48,
    paddingHorizontal: spacing.sectionGap,
  },
  text: { textAlign: 'center' },
  button: { marginTop: spacing.small, paddingHorizontal: spacing.sectionGap },
});

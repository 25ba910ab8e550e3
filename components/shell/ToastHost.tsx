import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, spacing } from '@/constants/theme';

interface ToastCardProps {
  icon: IconName;
  color: string;
  message: string | undefined;
}

function ToastCard({ icon, color, message }: ToastCardProps): ReactNode {
  return (
    <Card onPress={() => Toast.hide()} style={styles.card}>
      <Icon name={icon} size={22} color={color} />
      <AppText role="status" variant="label" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastCard icon="checkmark-circle" color={colors.success} message={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastCard icon="alert-circle" color={colors.danger} message={text1} />,
};

export function ToastHost(): ReactNode {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + spacing.gutter} />;
}

const styles = StyleSheet.create({
  // The margins leave the header's back button and last action uncovered.
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 64,
    paddingVertical: spacing.cardGap,
  },
  message: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors, radii, sectionColors, spacing } from '@/constants/theme';
import { AccentColorContext } from '@/context/AccentColorContext';
import type { ActiveLock } from '@/context/AppLockContext';

export function LockScreen({
  isPasscodeMissing,
  requestUnlock,
  disableLock,
}: ActiveLock): ReactNode {
  const { t } = useTranslation();
  // Removing a passcode requires entering it, so whoever did that could also have unlocked the app.
  const action = isPasscodeMissing
    ? { label: t('appLock.turnOff'), onPress: disableLock }
    : { label: t('appLock.unlock'), onPress: requestUnlock };

  return (
    <AccentColorContext value={sectionColors.clients}>
      <View style={[StyleSheet.absoluteFill, styles.page]}>
        <View style={styles.card}>
          <EmptyState
            icon="lock-closed-outline"
            title={t('appLock.lockedTitle')}
            message={t(isPasscodeMissing ? 'appLock.passcodeRemoved' : 'appLock.lockedMessage')}
            action={action}
          />
        </View>
      </View>
    </AccentColorContext>
  );
}

const styles = StyleSheet.create({
  page: {
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: sectionColors.clients,
  },
  card: { borderRadius: radii.dialog, backgroundColor: colors.surface },
});

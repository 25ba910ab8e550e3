import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/constants/theme';
import { useQueryStorage } from '@/hooks/useOfflineCache';
import { useIsOnline } from '@/state/connectivity';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const storage = useQueryStorage();
  const isOnline = useIsOnline();

  async function restartScreens(): Promise<void> {
    // Cached data that fails to render would fail again before it is refetched.
    if (isOnline) await storage.clear();
    await retry();
  }

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="warning-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: restartScreens }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});

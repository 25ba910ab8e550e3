import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useAccentColor } from '@/context/AccentColorContext';
import { useIsOnline } from '@/state/connectivity';
import { describeError } from '@/utils/errorMessages';

interface QueryPlaceholderProps {
  query: { error: Error | null; isFetching: boolean; refetch: () => unknown };
  /** A single line, for use inside a card. */
  isCompact?: boolean;
}

/** What a query without data shows: its loading, offline or error state. */
export function QueryPlaceholder({ query, isCompact }: QueryPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const accentColor = useAccentColor();

  if (!isOnline) {
    const message = t('common.offline.notCachedMessage');
    if (isCompact) return <Notice tone="gray" message={message} />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline.notCachedTitle')}
        message={message}
      />
    );
  }
  if (query.error && !query.isFetching) {
    const failure = {
      message: describeError(query.error),
      action: { label: t('common.retry'), onPress: () => query.refetch() },
    };
    if (isCompact) return <Notice tone="red" {...failure} />;
    return <EmptyState icon="alert-circle-outline" title={t('common.loadFailed')} {...failure} />;
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={isCompact ? 'small' : 'large'}
      color={accentColor}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.sectionGap },
});

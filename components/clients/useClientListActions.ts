import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { HeaderAction } from '@/components/shared/Header';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { useHasPermission } from '@/context/CurrentUserContext';

/** The add button and the empty state that Overview and Clients share. */
export function useClientListActions(): {
  addAction: HeaderAction | false;
  emptyState: EmptyStateProps;
} {
  const { t } = useTranslation();
  const canAdd = useHasPermission('client.write');
  const addAction: HeaderAction | false = canAdd && {
    icon: 'add',
    label: t('clients.add'),
    onPress: () => router.push('/clients/new'),
  };
  const message = canAdd ? t('clients.emptyMessage') : t('clients.emptyReadOnlyMessage');
  return {
    addAction,
    emptyState: {
      icon: 'business-outline',
      title: t('clients.emptyTitle'),
      message,
      action: addAction,
    },
  };
}

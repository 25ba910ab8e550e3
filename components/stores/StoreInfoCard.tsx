import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { useHasPermission } from '@/context/CurrentUserContext';
import type { Store } from '@/services/api/stores';

export function StoreInfoCard({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const canOpenClient = useHasPermission('client.read');
  return (
    <Card title={t('stores.details')}>
      <DetailRow
        label={t('clients.client')}
        onPress={canOpenClient ? () => router.push(`/clients/${store.clientId}`) : undefined}
      >
        {store.clientName}
      </DetailRow>
      <DetailRow label={t('stores.address')}>{store.address || t('common.none')}</DetailRow>
      <DetailRow label={t('common.roles.engineer')}>
        {store.engineerName ?? t('common.none')}
      </DetailRow>
      <DetailRow label={t('common.roles.partner')}>
        {store.partnerName ?? t('common.none')}
      </DetailRow>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import type { VisibleClient } from '@/services/api/clients';
import { showErrorToast } from '@/utils/toast';

export function ClientInfoCard({ client }: { client: VisibleClient }): ReactNode {
  const { t } = useTranslation();

  function callPhoneNumber(phoneNumber: string): void {
    Linking.openURL(`tel:${phoneNumber}`).catch(() => showErrorToast(t('clients.callFailed')));
  }

  return (
    <Card
      title={t('clients.details')}
      accessory={client.status && <StatusBadge status={client.status} />}
    >
      <DetailRow label={t('clients.name')}>{client.name}</DetailRow>
      {'contactName' in client && (
        <>
          <DetailRow label={t('clients.contactName')}>
            {client.contactName || t('common.none')}
          </DetailRow>
          <DetailRow
            label={t('clients.contactPhone')}
            onPress={client.contactPhone ? () => callPhoneNumber(client.contactPhone) : undefined}
          >
            {client.contactPhone || t('common.none')}
          </DetailRow>
          <DetailRow label={t('clients.address')}>{client.address || t('common.none')}</DetailRow>
          <DetailRow label={t('clients.owner')}>{client.ownerName}</DetailRow>
          {client.notes ? <DetailRow label={t('clients.notes')}>{client.notes}</DetailRow> : null}
          {client.statusReason ? (
            <DetailRow label={t('common.reason')}>{client.statusReason}</DetailRow>
          ) : null}
        </>
      )}
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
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
      <InfoRow label={t('clients.name')}>{client.name}</InfoRow>
      {'contactName' in client && (
        <>
          <InfoRow label={t('clients.contactName')}>
            {client.contactName || t('common.none')}
          </InfoRow>
          <InfoRow
            label={t('clients.contactPhone')}
            onPress={client.contactPhone ? () => callPhoneNumber(client.contactPhone) : undefined}
          >
            {client.contactPhone || t('common.none')}
          </InfoRow>
          <InfoRow label={t('clients.address')}>{client.address || t('common.none')}</InfoRow>
          <InfoRow label={t('clients.owner')}>{client.ownerName}</InfoRow>
          {client.notes ? <InfoRow label={t('clients.notes')}>{client.notes}</InfoRow> : null}
          {client.statusReason ? (
            <InfoRow label={t('common.reason')}>{client.statusReason}</InfoRow>
          ) : null}
        </>
      )}
    </Card>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import type { VisibleClient } from '@/services/api/clients';
import { joinDetails } from '@/utils/format';

export function ClientCard({ client }: { client: VisibleClient }): ReactNode {
  return (
    <Card
      title={client.name}
      accessory={client.status && <StatusBadge status={client.status} />}
      onPress={() => router.push(`/clients/${client.id}`)}
    >
      {'contactName' in client && (
        <>
          <IconLine
            icon="person-outline"
            text={joinDetails(client.contactName, client.contactPhone)}
          />
          <IconLine icon="location-outline" text={client.address} />
        </>
      )}
    </Card>
  );
}

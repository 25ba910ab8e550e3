import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { useCurrentUser } from '@/context/CurrentUserContext';
import type { Store } from '@/services/api/stores';
import { StageBadge } from './StageBadge';
import { describeTimeInStage } from './stageText';

export function StoreCard({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const isOwnStore = useCurrentUser().id === store.engineerId;
  return (
    <Card
      title={store.name}
      accessory={
        store.archived ? (
          <Badge label={t('stores.archived')} tone="gray" />
        ) : (
          <StageBadge stage={store.stage} />
        )
      }
      onPress={() => router.push(`/stores/${store.id}`)}
    >
      <IconLine icon="business-outline" text={store.clientName} />
      <IconLine icon="location-outline" text={store.address} />
      {!isOwnStore && <IconLine icon="construct-outline" text={store.engineerName} />}
      <IconLine icon="time-outline" text={describeTimeInStage(store.stageUpdatedAt)} />
    </Card>
  );
}

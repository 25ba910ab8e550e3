import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getActingRole, LAST_STAGE } from '@domain/stages';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { useCurrentUser } from '@/context/CurrentUserContext';
import type { Store } from '@/services/api/stores';
import { joinDetails } from '@/utils/format';
import { useExpectedStage } from './queue/useExpectedStage';
import { StageBar } from './StageBar';
import { describeTimeInStage, getStageName } from './stageText';

export function StageCard({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { stage } = useExpectedStage(store);

  function describeNextActor(): string {
    if (stage === LAST_STAGE) return t('stores.nextActor.none');
    if (getActingRole(stage) === role) return t('stores.nextActor.you');
    if (getActingRole(stage) === 'business') return t('stores.nextActor.business');
    if (!store.engineerName) return t('stores.nextActor.unassigned');
    return t('stores.nextActor.engineer', { name: store.engineerName });
  }

  return (
    <Card title={getStageName(stage)}>
      <AppText variant="secondary">
        {joinDetails(t('stores.stageProgress', { stage }), !store.archived && describeNextActor())}
      </AppText>
      <StageBar stage={stage} />
      {stage === store.stage && (
        <IconLine icon="time-outline" text={describeTimeInStage(store.stageUpdatedAt)} />
      )}
      {store.archived && <Notice tone="gray" message={t('stores.archivedNotice')} />}
    </Card>
  );
}

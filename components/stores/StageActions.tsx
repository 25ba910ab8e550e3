import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canChangeStage,
  getTargetStage,
  STAGE_DIRECTIONS,
  type StageDirection,
} from '@domain/stages';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useCurrentUser } from '@/context/CurrentUserContext';
import { useDialog } from '@/hooks/useDialog';
import type { Store } from '@/services/api/stores';
import { showErrorToast } from '@/utils/toast';
import { useExpectedStage } from './queue/useExpectedStage';
import { StageChangeModal } from './StageChangeModal';
import { describeMissingPermission, getStageName } from './stageText';

/** The advance and return buttons, which also work offline, and their dialog. */
export function StageActions({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { dialogName, openDialog, closeDialog } = useDialog<StageDirection>();
  const { stage, isBlocked } = useExpectedStage(store);
  const moves = STAGE_DIRECTIONS.flatMap((direction) => {
    const toStage = getTargetStage(stage, direction);
    return toStage ? { direction, fromStage: stage, toStage } : [];
  });
  const selectedMove = moves.find(({ direction }) => direction === dialogName);

  function startChange(direction: StageDirection): void {
    if (canChangeStage(role, stage)) openDialog(direction);
    else showErrorToast(describeMissingPermission(stage));
  }

  if (isBlocked) {
    return (
      <ScreenFooter>
        <Notice tone="amber" message={t('stores.queue.blocked')} />
      </ScreenFooter>
    );
  }
  return (
    <>
      <ScreenFooter>
        {moves.map(({ direction, toStage }) => (
          <Button
            key={direction}
            variant={direction === 'advance' ? 'primary' : 'danger'}
            icon={canChangeStage(role, stage) ? undefined : 'lock-closed'}
            label={t(`stores.${direction}.action`, { stageName: getStageName(toStage) })}
            onPress={() => startChange(direction)}
          />
        ))}
      </ScreenFooter>
      {selectedMove && (
        <StageChangeModal
          key={selectedMove.direction}
          store={store}
          {...selectedMove}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

// A component that calls these also calls useTranslation(), to render again in a new language.
import { t } from 'i18next';
import { countDaysBetween } from '@domain/calendar';
import { getActingRole, type Stage } from '@domain/stages';
import { getCompanyDateTime, getToday } from '@/utils/companyTime';

export function getStageName(stage: number): string {
  return t(`stores.stages.${stage as Stage}`);
}

export function describeStageChange({
  fromStage,
  toStage,
}: {
  fromStage: number;
  toStage: number;
}): string {
  const stageName = getStageName(toStage);
  return toStage > fromStage ? stageName : t('stores.return.success', { stageName });
}

export function describeTimeInStage(stageUpdatedAt: string): string {
  const count = countDaysBetween(getCompanyDateTime(stageUpdatedAt).date, getToday());
  return count > 0 ? t('stores.daysInStage', { count }) : t('stores.enteredStageToday');
}

export function describeMissingPermission(stage: number): string {
  return t(`stores.notPermitted.${getActingRole(stage)}`);
}

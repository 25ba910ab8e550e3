import type { Role } from './enums.ts';

export const FIRST_STAGE = 1;
export const LAST_STAGE = 8;
export const STAGES = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_DIRECTIONS = ['advance', 'return'] as const;
export type StageDirection = (typeof STAGE_DIRECTIONS)[number];

const ENGINEER_STAGES = [2, 3, 4, 7];
const PHOTO_STAGES = [3, 8];

/** Returns the role that acts next on a store that is in `stage`. */
export function getActingRole(stage: number): 'engineer' | 'business' {
  return ENGINEER_STAGES.includes(stage) ? 'engineer' : 'business';
}

/** Permission follows the stage that the store is in, for advance and return alike. */
export function canChangeStage(role: Role, stage: number): boolean {
  return role === 'admin' || role === getActingRole(stage);
}

/** Returns undefined if no stage follows `stage` in `direction`. */
export function getTargetStage(stage: number, direction: StageDirection): Stage | undefined {
  const targetStage = direction === 'advance' ? stage + 1 : stage - 1;
  return STAGES.find((candidate) => candidate === targetStage);
}

export function isPhotoRequired(fromStage: number, toStage: number): boolean {
  return toStage > fromStage && PHOTO_STAGES.includes(toStage);
}

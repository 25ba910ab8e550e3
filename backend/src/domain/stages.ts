export const FIRST_STAGE = 1;
export const LAST_STAGE = 8;
export const STAGES = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type Stage = (typeof STAGES)[number];

export type DeviceLock = object;

export const phoneDeviceLock: DeviceLock = {};

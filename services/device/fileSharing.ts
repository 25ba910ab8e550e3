export type FileSharing = object;

export const phoneFileSharing: FileSharing = {};

import type { FileSharing } from '@/services/device/fileSharing';

export const browserFileSharing: FileSharing = {};

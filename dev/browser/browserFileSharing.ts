import type { FileSharing } from '@/services/device/fileSharing';

/** Downloads the file in place of opening a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

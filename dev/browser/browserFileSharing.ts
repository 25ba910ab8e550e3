import type { FileSharing, TextFile } from '@/services/device/fileSharing';

async function downloadFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads the file in place of opening a share sheet. A PDF is downloaded as its HTML source. */
export const browserFileSharing: FileSharing = {
  shareTextFile: downloadFile,
  sharePdf: ({ fileName, html }) =>
    downloadFile({ fileName: `${fileName}.html`, mimeType: 'text/html', text: html }),
};

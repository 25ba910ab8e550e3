import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** A4 in points. Only iOS reads `margins`; Android takes them from the document's `@page` rule. */
const PAGE_LAYOUT = {
  width: 595,
  height: 842,
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
};

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FileSharing {
  /** Saves `file` as UTF-8 and offers it in the share sheet. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Prints `html` to a PDF and offers it in the share sheet. */
  sharePdf(file: { fileName: string; html: string }): Promise<void>;
}

export const phoneFileSharing: FileSharing = {
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    // Written as bytes, so that no native string conversion drops a byte-order mark.
    file.write(new TextEncoder().encode(text));
    // The file stays in the cache, because the receiving app may read it after the sheet closes.
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...PAGE_LAYOUT });
    // expo-print gives the file a random name, which the recipient would see.
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName });
  },
};

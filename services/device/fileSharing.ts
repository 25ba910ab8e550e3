import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FileSharing {
  /** Saves `file` as UTF-8 and offers it in the share sheet. */
  shareTextFile(file: TextFile): Promise<void>;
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
};

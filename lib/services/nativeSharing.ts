import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { SharedFile, Sharing } from './services';

const DIRECTORY_NAME = 'shared';

/** Android reports the share as finished while the receiving app may still be reading the file. */
export const ANDROID_REMOVAL_DELAY_MS = 5 * 60_000;

function removeIfPresent(entry: Directory): void {
  if (entry.exists) entry.delete();
}

export function createNativeSharing(createId: () => string): Sharing {
  async function shareFile(
    { name, mimeType }: SharedFile,
    writeFile: (file: File) => unknown,
  ): Promise<void> {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME, createId());
    directory.create({ intermediates: true });
    try {
      const file = new File(directory, name);
      await writeFile(file);
      await shareAsync(file.uri, { mimeType });
    } finally {
      if (Platform.OS === 'android') setTimeout(() => removeIfPresent(directory), ANDROID_REMOVAL_DELAY_MS);
      else removeIfPresent(directory);
    }
  }

  return {
    shareText: async (message) => void (await Share.share({ message })),
    shareBytes: (sharedFile, bytes) => shareFile(sharedFile, (file) => file.write(bytes)),
    shareDownload: (sharedFile, url, headers) =>
      shareFile(sharedFile, (file) => File.downloadFileAsync(url, file, { headers })),
    shareHtmlAsPdf: (name, html) =>
      shareFile({ name, mimeType: 'application/pdf' }, async (file) => {
        const { uri } = await printToFileAsync({ html });
        await new File(uri).move(file);
      }),
    async printHtml(html) {
      try {
        await printAsync({ html });
      } catch (error) {
        // iOS rejects when the user closes the print sheet without printing.
        if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
      }
    },
    removeSharedFiles: () => removeIfPresent(new Directory(Paths.cache, DIRECTORY_NAME)),
  };
}

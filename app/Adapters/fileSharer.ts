import type { FileSharer } from '@Services/FileSharer';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

export function createFileSharer(): FileSharer {
  return {
    async shareFile({ fileName, mimeType, content }) {
      // The receiving app can read the file after the sheet closes, so the system evicts it instead.
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(content);
      await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
    },

    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
  };
}

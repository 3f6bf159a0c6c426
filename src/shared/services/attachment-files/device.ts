import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { AttachmentFiles } from '.';
import { PDF_MIME_TYPE, pickFiles } from './pick';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const folder = (): Directory => new Directory(Paths.document, 'attachments');
const fileAt = (localPath: string): File => new File(folder(), localPath);

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

export const attachmentFiles: AttachmentFiles = {
  pick: async (type) =>
    (await pickFiles(type)).map(({ uri, name }) => {
      const copy = new File(uri);
      return {
        name,
        // Measured, because a picker may give no size, or the size before it compressed.
        sizeBytes: copy.size,
        async keepAs(localPath) {
          folder().create({ idempotent: true });
          await copy.move(fileAt(localPath));
        },
        discard: () => deleteIfThere(new File(uri)),
      };
    }),
  list: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  remove: async (localPath) => deleteIfThere(fileAt(localPath)),
  async uriOf(localPath) {
    const file = fileAt(localPath);
    return file.exists ? file.uri : null;
  },
  async openPdf(localPath) {
    const file = fileAt(localPath);
    const share = (): Promise<void> =>
      shareAsync(file.uri, { mimeType: PDF_MIME_TYPE, UTI: 'com.adobe.pdf' });
    if (Platform.OS !== 'android') return share();
    // It rejects where no viewer is installed.
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: PDF_MIME_TYPE,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }).catch(share);
  },
};

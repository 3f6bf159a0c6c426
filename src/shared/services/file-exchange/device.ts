import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_KINDS, type FileExchange } from '.';

export const fileExchange: FileExchange = {
  async pick() {
    // Any type, since mail and chat apps often hand a JSON file on without one.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    return asset ? new File(asset.uri) : null;
  },

  async send({ name, text, kind }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { ...FILE_KINDS[kind], dialogTitle: name });
  },
};

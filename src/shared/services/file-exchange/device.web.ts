import { getDocumentAsync } from 'expo-document-picker';

import { MINUTE } from '@/shared/time';

import { FILE_KINDS, type FileExchange } from '.';

export const fileExchange: FileExchange = {
  pick: async () => (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null,

  async send({ name, text, kind }) {
    const href = URL.createObjectURL(new Blob([text], { type: FILE_KINDS[kind].mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  },
};

import { createStore, del, get, keys, set } from 'idb-keyval';

import type { AttachmentFiles } from '.';
import { PDF_MIME_TYPE, pickFiles } from './pick';

const store = createStore('attachments', 'files');
const addresses = new Map<string, string>();

async function uriOf(localPath: string): Promise<string | null> {
  const blob = await get<Blob>(localPath, store);
  if (!blob) return null;
  if (!addresses.has(localPath)) addresses.set(localPath, URL.createObjectURL(blob));
  return addresses.get(localPath)!;
}

export const attachmentFiles: AttachmentFiles = {
  pick: async (type) =>
    Promise.all(
      (await pickFiles(type)).map(async ({ uri, name }) => {
        const blob = await (await fetch(uri)).blob();
        // Whatever was picked as a PDF must never open as a page of this app's origin.
        const content = type === 'pdf' ? new Blob([blob], { type: PDF_MIME_TYPE }) : blob;
        return {
          name,
          sizeBytes: blob.size,
          keepAs: (localPath: string) => set(localPath, content, store),
          discard: () => URL.revokeObjectURL(uri),
        };
      }),
    ),
  list: () => keys<string>(store),
  async remove(localPath) {
    await del(localPath, store);
    URL.revokeObjectURL(addresses.get(localPath) ?? '');
    addresses.delete(localPath);
  },
  uriOf,
  async openPdf(localPath) {
    const uri = await uriOf(localPath);
    if (uri) window.open(uri);
  },
};

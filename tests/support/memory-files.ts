import type { AttachmentFiles } from '@/shared/services/attachment-files';

/** A folder in memory. Its picker hands over whatever is in `toPick`, as `[name, bytes]`. */
export function createMemoryFiles() {
  const stored = new Set<string>();
  const toPick: [string, number][] = [];
  const files: AttachmentFiles = {
    pick: async () =>
      toPick.splice(0).map(([name, sizeBytes]) => ({
        name,
        sizeBytes,
        keepAs: async (path) => void stored.add(path),
        discard: () => undefined,
      })),
    list: async () => [...stored],
    remove: async (path) => void stored.delete(path),
    uriOf: async (path) => (stored.has(path) ? `file:///${path}` : null),
    openPdf: async () => undefined,
  };
  return { ...files, stored, toPick };
}

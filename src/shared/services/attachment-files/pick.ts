import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { AttachmentType } from '.';

export const PDF_MIME_TYPE = 'application/pdf';

/** On a phone each address is a copy in the cache, and in a browser a blob. */
export async function pickFiles(type: AttachmentType): Promise<{ uri: string; name: string }[]> {
  if (type === 'pdf') {
    const { assets } = await getDocumentAsync({
      type: PDF_MIME_TYPE,
      multiple: true,
      base64: false,
    });
    return assets ?? [];
  }
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    quality: 0.85,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
  }));
}

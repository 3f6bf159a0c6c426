import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { AttachedFile } from '@/entities/attachment';
import { useDerived, useWording } from '@/shared/hooks';
import { attachmentFiles } from '@/shared/services/attachment-files/device';
import { Icon, showToast, Surface, Text, Touchable } from '@/shared/ui';

import { PhotoViewer } from './photo-viewer';

const THUMBNAIL = { width: 56, height: 56 };

export function AttachmentRow({
  file: { type, name, localPath, sizeBytes },
  action,
}: {
  file: AttachedFile;
  action?: ReactNode;
}): ReactElement {
  const { t, format } = useWording();
  const [isViewing, setIsViewing] = useState(false);
  const { data: uri, refetch } = useDerived({
    key: ['attachment-address', localPath],
    topics: [],
    load: () => attachmentFiles.uriOf(localPath),
  });
  const isMissing = uri === null;
  const kilobytes = Math.ceil(sizeBytes / 1024);
  const size =
    kilobytes < 1024
      ? t('attachments.kilobytes', { size: format.number(kilobytes) })
      : t('attachments.megabytes', { size: format.number(Math.round(kilobytes / 102.4) / 10) });

  const open = async (): Promise<void> => {
    if (!(await refetch()).data) showToast({ kind: 'error', message: t('attachments.missing') });
    else if (type === 'photo') setIsViewing(true);
    else {
      await attachmentFiles
        .openPdf(localPath)
        .catch(() => showToast({ kind: 'error', message: t('attachments.cannotOpen') }));
    }
  };

  return (
    <Surface corner="row" className="flex-row items-center">
      <Touchable onPress={open} className="flex-1 flex-row items-center gap-3 p-2">
        <View
          aria-hidden
          className="items-center justify-center overflow-hidden rounded-control bg-well"
          style={THUMBNAIL}
        >
          {type === 'photo' && uri ? (
            <Image source={{ uri }} accessibilityLabel={name} style={THUMBNAIL} />
          ) : (
            <Icon
              name={isMissing ? 'alert-circle' : type === 'pdf' ? 'document-text' : 'image'}
              tone={isMissing ? 'danger' : 'accent'}
              size={26}
            />
          )}
        </View>
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text size="small" tone={isMissing ? 'danger' : 'soft'}>
            {isMissing ? t('attachments.missing') : size}
          </Text>
        </View>
      </Touchable>
      {action}
      {isViewing && uri ? (
        <PhotoViewer uri={uri} name={name} onClose={() => setIsViewing(false)} />
      ) : null}
    </Surface>
  );
}

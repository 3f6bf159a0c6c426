import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ATTACHMENT_LIMITS } from '@/entities/attachment';
import { useWording } from '@/shared/hooks';
import { Button, FieldFrame, IconButton } from '@/shared/ui';

import { AttachmentRow } from './attachment-row';
import type { AttachmentEdits } from './use-attachment-edits';

const PICKERS = [
  { type: 'photo', icon: 'image-outline' },
  { type: 'pdf', icon: 'document-outline' },
] as const;

export function AttachmentFields({ edits }: { edits: AttachmentEdits }): ReactElement {
  const { t } = useWording();
  return (
    <FieldFrame
      label={t('attachments.title')}
      hint={t('attachments.limits', ATTACHMENT_LIMITS)}
      error={edits.problem}
    >
      {edits.shown.map((file) => (
        <AttachmentRow
          key={file.id}
          file={file}
          action={
            <IconButton
              icon="trash-outline"
              look="bare"
              className="mr-1"
              label={t('attachments.remove', { name: file.name })}
              onPress={() => edits.remove(file.id)}
            />
          }
        />
      ))}
      <View className="flex-row flex-wrap gap-2">
        {PICKERS.map(({ type, icon }) => (
          <Button
            key={type}
            look="tinted"
            icon={icon}
            className="max-w-full grow"
            showsProgress
            label={t(`attachments.add.${type}`)}
            onPress={() => edits.add(type)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '@/shared/hooks';
import { GroupHeading } from '@/shared/ui';

import { AttachmentRow } from './attachment-row';
import { useSavedAttachments } from './use-saved-attachments';

export function ReminderAttachments({ reminderId }: { reminderId: string }): ReactElement | null {
  const { t } = useWording();
  const saved = useSavedAttachments(reminderId);
  if (saved.length === 0) return null;
  return (
    <View>
      <GroupHeading>{t('attachments.title')}</GroupHeading>
      <View className="gap-2">
        {saved.map((file) => (
          <AttachmentRow key={file.id} file={file} />
        ))}
      </View>
    </View>
  );
}

import { type Attachment, ATTACHMENTS_TOPIC, readAttachments } from '@/entities/attachment';
import { useStored } from '@/shared/hooks';

export const useSavedAttachments = (reminderId: string | null): Attachment[] =>
  useStored({
    key: ['attachments', reminderId],
    topics: [ATTACHMENTS_TOPIC],
    read: async (reading) => (reminderId === null ? [] : readAttachments(reading, reminderId)),
  }).data ?? [];

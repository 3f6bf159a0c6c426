import { useEffect, useState } from 'react';

import type { AttachedFile, AttachmentChanges } from '@/entities/attachment';
import { useRuntime, useWording } from '@/shared/hooks';
import { Refusal } from '@/shared/i18n';
import type { AttachmentType } from '@/shared/services/attachment-files';
import { attachmentFiles } from '@/shared/services/attachment-files/device';

import { startStaging } from '../staging';
import { useSavedAttachments } from './use-saved-attachments';

export interface AttachmentEdits {
  shown: AttachedFile[];
  /** For `changeAttachments`, in the transaction that saves the reminder. */
  changes: AttachmentChanges;
  hasChanges: boolean;
  /** Why some of the last files picked were not added. */
  problem: string | undefined;
  add(type: AttachmentType): Promise<void>;
  remove(id: string): void;
}

export function useAttachmentEdits(reminderId: string | null): AttachmentEdits {
  const { t } = useWording();
  const { database } = useRuntime();
  const saved = useSavedAttachments(reminderId);
  const [staging] = useState(() => startStaging(database, attachmentFiles));
  const [picked, setPicked] = useState<AttachedFile[]>([]);
  const [droppedIds, setDroppedIds] = useState<string[]>([]);
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  useEffect(() => () => void staging.release().catch(console.warn), [staging]);

  const isKept = ({ id }: AttachedFile): boolean => !droppedIds.includes(id);
  const added = picked.filter((file) => isKept(file) && saved.every(({ id }) => id !== file.id));
  const removedIds = saved.filter((file) => !isKept(file)).map(({ id }) => id);
  const shown = [...saved.filter(isKept), ...added];

  return {
    shown,
    changes: { added, removedIds },
    hasChanges: added.length + removedIds.length > 0,
    problem: [...new Set(refusals.map((refusal) => refusal.explain(t)))].join('\n') || undefined,
    add: (type) =>
      staging.pick(type, shown.length).then(
        (result) => {
          setPicked((earlier) => [...earlier, ...result.added]);
          setRefusals(result.refusals);
        },
        () => setRefusals([new Refusal('attachments.refusal.unreadable')]),
      ),
    remove(id) {
      setDroppedIds((earlier) => [...earlier, id]);
      setRefusals([]);
    },
  };
}

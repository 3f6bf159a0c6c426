import { ATTACHMENT_LIMITS, type AttachedFile } from '@/entities/attachment';
import { Refusal } from '@/shared/i18n';
import type { AttachmentFiles, AttachmentType } from '@/shared/services/attachment-files';
import type { Database } from '@/shared/services/database';
import { newId } from '@/shared/services/ids';

import { pathsInEditors, sweepFiles } from './sweeping';

const MEGABYTE = 1024 * 1024;

/** The files that one open editor has picked. They outlive it only if it saved them. */
export interface Staging {
  /** Asks for files and keeps those within the limits, beside the `present` number. */
  pick(
    type: AttachmentType,
    present: number,
  ): Promise<{ added: AttachedFile[]; refusals: Refusal[] }>;
  release(): Promise<void>;
}

const tooManyAttachments = (): Refusal =>
  new Refusal('attachments.refusal.tooMany', { most: ATTACHMENT_LIMITS.perReminder });

// A viewer goes by the extension. The rest of a picked name is not fit for a path.
const extensionOf = (type: AttachmentType, name: string): string =>
  type === 'pdf' ? '.pdf' : (/\.[a-z\d]{1,5}$/i.exec(name)?.[0] ?? '.jpg');

export function startStaging(database: Database, files: AttachmentFiles): Staging {
  const { megabytes, perReminder } = ATTACHMENT_LIMITS;
  const held: string[] = [];
  let picking: Promise<unknown> = Promise.resolve();

  const pick: Staging['pick'] = async (type, present) => {
    if (present >= perReminder) return { added: [], refusals: [tooManyAttachments()] };
    const added: AttachedFile[] = [];
    const refusals: Refusal[] = [];
    for (const file of await files.pick(type)) {
      const { name, sizeBytes } = file;
      const id = newId();
      const localPath = id + extensionOf(type, name);
      if (sizeBytes > megabytes * MEGABYTE) {
        refusals.push(new Refusal('attachments.refusal.tooLarge', { name, megabytes }));
      } else if (!sizeBytes) {
        refusals.push(new Refusal('attachments.refusal.empty', { name }));
      } else if (present + added.length >= perReminder) {
        refusals.push(tooManyAttachments());
      } else {
        held.push(localPath);
        pathsInEditors.add(localPath);
        await file.keepAs(localPath).then(
          () => added.push({ id, type, name, localPath, sizeBytes }),
          () => refusals.push(new Refusal('attachments.refusal.notCopied', { name })),
        );
      }
      file.discard();
    }
    return { added, refusals };
  };

  return {
    pick(type, present) {
      const picked = pick(type, present);
      picking = Promise.allSettled([picking, picked]);
      return picked;
    },
    async release() {
      await picking;
      if (held.length === 0) return;
      for (const path of held.splice(0)) pathsInEditors.delete(path);
      await sweepFiles(database, files);
    },
  };
}

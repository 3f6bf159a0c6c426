import { Refusal, type TextKey, type Translate } from '@/shared/i18n';

import { LARGEST_BACKUP_BYTES, LARGEST_BACKUP_MB, type ListName } from '../model';

export type Cause =
  Extract<TextKey, `backup.cause.${string}`> extends `backup.cause.${infer Name}` ? Name : never;

/** Where in the file a fault is. Settings and the file's own fields have no place in a list. */
export type Place = { list: ListName; index: number; record: unknown } | 'settings' | 'file';

const LONGEST_QUOTE = 40;

/** Enough of a value to find it in the file by. */
export function quoted(value: unknown): string {
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? '[…]' : '{…}';
  const text = String(value);
  return text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
}

function describePlace(place: Place, t: Translate): string {
  if (typeof place === 'string') return t(`backup.place.${place}`);
  const { title, name, party, id }: Record<string, unknown> = Object(place.record);
  const names = [title ?? name ?? party, id].filter((part) => part && typeof part === 'string');
  const numbered = `${t(`backup.place.${place.list}`)} ${place.index + 1}`;
  return names.length > 0 ? `${numbered} (${names.map(quoted).join(', ')})` : numbered;
}

/** A refusal that names the record as well as the cause. */
export class BackupFault extends Refusal {
  constructor(
    private readonly place: Place,
    cause: Cause,
    details: Record<string, string | number> = {},
  ) {
    super(`backup.cause.${cause}`, details);
    this.message = `${cause} ${JSON.stringify(details)}`;
  }

  override explain(t: Translate): string {
    return t('backup.refusal.at', { place: describePlace(this.place, t), cause: super.explain(t) });
  }
}

export function checkBackupSize(bytes: number): void {
  if (bytes > LARGEST_BACKUP_BYTES)
    throw new Refusal('backup.refusal.tooLarge', { most: LARGEST_BACKUP_MB });
}

import { DEBTS_TOPIC } from '@/entities/debt';
import { readTrackedReminders, type TrackedReminders } from '@/entities/reminder';
import { TENANTS_TOPIC } from '@/entities/tenant';
import { VEHICLES_TOPIC } from '@/entities/vehicle';
import { sumBy } from '@/shared/collections';
import type { Runtime } from '@/shared/runtime';

import { createTextIndex, type TextIndex } from './matching/text-index';
import {
  keyOfRecord,
  type LedgerRecords,
  readLedgerRecords,
  searchableRecords,
  type SearchRecord,
} from './records';

export const LEDGER_TOPICS = [VEHICLES_TOPIC, TENANTS_TOPIC, DEBTS_TOPIC];

/** About a frame's worth of indexing on a phone. The screen gets a turn after each. */
const CHARACTERS_PER_TURN = 4000;

type RecordIndex = TextIndex<SearchRecord>;
type LiveIndex = <Result>(look: (index: RecordIndex) => Result) => Promise<Result>;

function createLiveIndex({ database, settings }: Runtime): LiveIndex {
  const index = createTextIndex<SearchRecord>();
  let freshLedgers: LedgerRecords | null = null;
  let indexed:
    { reminders: TrackedReminders; ledgers: LedgerRecords; language: string } | undefined;
  let lastLook: Promise<unknown> = Promise.resolve();

  database.onChange((changes) => {
    if (LEDGER_TOPICS.some((topic) => changes.has(topic))) freshLedgers = null;
  });

  async function catchUp(): Promise<void> {
    const { reminders, ledgers } = await database.read(async (reading) => ({
      reminders: await readTrackedReminders(reading),
      ledgers: (freshLedgers ??= await readLedgerRecords(reading)),
    }));
    const { language } = settings.getState();
    const isCurrent =
      indexed?.reminders === reminders &&
      indexed.ledgers === ledgers &&
      indexed.language === language;
    if (isCurrent) return;

    const keys = new Set<string>();
    let characters = 0;
    for (const [record, others] of searchableRecords(reminders, ledgers, language)) {
      const key = keyOfRecord(record);
      const texts = [{ role: 'title' as const, text: record.title }, ...others];
      keys.add(key);
      if (index.put(key, record, texts)) characters += sumBy(texts, ({ text }) => text.length);
      if (characters >= CHARACTERS_PER_TURN) {
        characters = 0;
        await new Promise((resume) => setTimeout(resume, 0));
      }
    }
    index.keepOnly(keys);
    indexed = { reminders, ledgers, language };
  }

  // One at a time, so that nobody looks into an index that is half built.
  return (look) => {
    const result = lastLook.then(catchUp).then(() => look(index));
    lastLook = result.catch(() => undefined);
    return result;
  };
}

const liveIndexes = new WeakMap<Runtime, LiveIndex>();

/** The first call builds the index. Later ones index only the texts that have changed since. */
export function withIndex<Result>(
  runtime: Runtime,
  look: (index: RecordIndex) => Result,
): Promise<Result> {
  const liveIndex = liveIndexes.get(runtime) ?? createLiveIndex(runtime);
  liveIndexes.set(runtime, liveIndex);
  return liveIndex(look);
}

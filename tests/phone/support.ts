import {
  addReminder,
  attentionList,
  readHistory,
  readTrackedReminders,
  type ReminderDraft,
} from '@/entities/reminder';
import type { Reading, Writing } from '@/shared/services/database';
import type { PhoneOs } from '@/shared/services/notifier/phone-api';
import { wallStampAt } from '@/shared/time';
import { InstalledApp } from '~tools/simulation/phone/installed-app';
import { SimulatedPhone } from '~tools/simulation/phone/phone';

export const BOTH_SYSTEMS: PhoneOs[] = ['android', 'ios'];

/** The app, opened on a simulated phone at a local time. */
export async function openOnPhone(os: PhoneOs, now: string, zone = 'Asia/Kolkata') {
  const phone = new SimulatedPhone({ os, now, zone });
  const app = new InstalledApp(phone);
  await app.open();
  const write = async <Result>(job: (writing: Writing) => Promise<Result>) =>
    (await app.inProcess(({ database }) => database.write(job)))!;
  const read = async <Result>(job: (reading: Reading) => Promise<Result>) =>
    (await app.inProcess(({ database }) => database.read(job)))!;
  /** Time passes with the app's process gone. */
  const awayUntil = (time: string) => {
    phone.process?.kill();
    return phone.waitUntil(time);
  };

  return {
    phone,
    app,
    write,
    read,
    awayUntil,
    /** The local times at which the phone rings meanwhile. */
    ringsUntil: (time: string) =>
      awayUntil(time).map(({ at }) => wallStampAt(at, phone.moment.zone)),
    add: async (draft: ReminderDraft) =>
      (await write((writing) => addReminder(writing, draft))).reminder.id,
    tray: () => [...phone.centre.tray.values()],
    home: () =>
      read(async (reading) =>
        attentionList((await readTrackedReminders(reading)).values(), reading.moment),
      ),
    /** Oldest first, as `2027-06-01T09:00 done`. */
    history: async (id: string) =>
      (await read((reading) => readHistory(reading, id, 100)))
        .map(({ scheduledAt, outcome }) => `${scheduledAt} ${outcome}`)
        .reverse(),
  };
}

export type OnPhone = Awaited<ReturnType<typeof openOnPhone>>;

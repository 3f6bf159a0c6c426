import { addReminder, type ReminderDraft } from '@/entities/reminder';
import type { PhoneOs } from '@/shared/services/notifier/phone-api';

import { InstalledApp } from '../phone/installed-app';
import { SimulatedPhone } from '../phone/phone';
import { DAY, later } from './model';
import { added } from './model-changes';
import { namesShownBy, noticesBetween } from './notices';
import { BLANK_DRAFT } from './typing';

const WATCHED_DAYS = 3650;

const TODAY = '2027-01-06';

const HOUSEHOLD: Partial<ReminderDraft>[] = [
  {
    title: 'Pill#0',
    kind: 'medicine',
    intervalCount: 1,
    intervalUnit: 'day',
    doses: ['08:00', '14:00', '20:00'].map((time, index) => ({
      id: time,
      time,
      dosage: `mg#${index}`,
    })),
  },
  ...Array.from({ length: 10 }, (_, index): Partial<ReminderDraft> => ({
    title: `Bill#${index}`,
    date: later(TODAY, 1 + 3 * index),
    intervalCount: 1,
    intervalUnit: 'month',
  })),
  { title: 'Passport#0', kind: 'expiry', date: later(TODAY, 100), leadDays: [30, 15, 7, 1] },
];

/** Days until the first owed alert that does not come. Null where none is missing in ten years. */
export interface CoverInDays {
  plainList: number;
  doses: number | null;
  everythingElse: number | null;
}

/** Three daily doses, ten monthly bills and a passport are saved, and the app is never opened again. */
export async function measureCover(os: PhoneOs): Promise<CoverInDays> {
  const phone = new SimulatedPhone({ os, now: `${TODAY}T07:00`, zone: 'Asia/Kolkata' });
  const saved = { ...phone.moment };
  const app = new InstalledApp(phone);
  const drafts = HOUSEHOLD.map((fields) => ({ ...BLANK_DRAFT, date: TODAY, ...fields }));
  await app.open();
  for (const draft of drafts)
    await app.inProcess(({ database }) => database.write((writing) => addReminder(writing, draft)));
  phone.process?.kill();

  const end = saved.now + WATCHED_DAYS * DAY;
  const shown = new Set(phone.waitUntil(end).map((one) => `${one.at} ${namesShownBy(one)}`));
  const reminders = drafts.map((draft) => added(draft.title, draft, saved));
  const owed = noticesBetween({ reminders, zone: saved.zone }, saved.now, end).sort(
    (one, other) => one.at - other.at,
  );
  const missing = owed.filter(({ at, names }) => !shown.has(`${at} ${names}`));
  const daysUntil = (notice?: { at: number }): number | null =>
    notice ? Math.round(((notice.at - saved.now) / DAY) * 10) / 10 : null;
  return {
    plainList: daysUntil(owed[50])!,
    doses: daysUntil(missing.find(({ names }) => names.startsWith('Pill'))),
    everythingElse: daysUntil(missing.find(({ names }) => !names.startsWith('Pill'))),
  };
}

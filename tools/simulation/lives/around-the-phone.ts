// What happens outside the app's screens: time passes, alerts are pressed, the phone is upset.
import { DateTime } from 'luxon';

import type { NotificationButton } from '@/shared/services/notifier';

import { Finding } from './findings';
import { add, answer, type Deed, DEEDS_IN_THE_APP, pauseOrResume } from './in-the-app';
import { type Life, ZONES } from './life';
import { DAY, HOUR, MINUTE, type ModelReminder, type OwedAlert, stampFor } from './model';
import { answered, snoozed } from './model-changes';

const SECOND = 1000;

const lengthUpTo = ({ dice }: Life, most: number): number =>
  dice.between(1, most / SECOND) * SECOND;

function untilNextAlarm({ phone, moment }: Life): number {
  const length = (phone.centre.alarms[0]?.at ?? 0) - moment.now;
  return Math.min(Math.max(length, 0), 3 * DAY);
}

function putAway({ app, phone, dice }: Life): void {
  app.leave();
  if (dice.chance(50)) phone.process?.kill();
}

export function letTimePass(life: Life): void {
  const { dice, phone } = life;
  putAway(life);
  life.wait(
    dice.weighted([
      [20, lengthUpTo(life, 30 * MINUTE)],
      [15, untilNextAlarm(life)],
      [20, untilNextAlarm(life) + lengthUpTo(life, HOUR)],
      [20, lengthUpTo(life, DAY)],
      [16, lengthUpTo(life, 7 * DAY)],
      [9, 2 * 7 * DAY + lengthUpTo(life, 70 * DAY)],
    ]),
  );
  if (dice.chance(30)) phone.centre.tray.clear();
}

const visit: Deed = async (life) => {
  const { dice, app, phone } = life;
  for (let left = dice.between(1, 3); left > 0 && (await life.open()); left--) {
    await dice.weighted(DEEDS_IN_THE_APP)(life);
    if (!phone.process || !dice.chance(20)) continue;
    life.wait(MINUTE - (life.moment.now % MINUTE));
    await life.atRisk(() => app.tick());
    life.review();
  }
};

function afterPress(
  life: Life,
  reminder: ModelReminder,
  alert: OwedAlert,
  button: NotificationButton | null,
): ModelReminder {
  const { turn, isAhead } = alert;
  if (button === 'snooze')
    return snoozed(reminder, turn, life.moment.now + life.snoozeMinutes * MINUTE);
  if (button === 'skip' && !isAhead) return answered(reminder, turn, 'skipped');
  return button === 'done' && reminder.typed.kind !== 'expiry'
    ? answered(reminder, turn, 'done')
    : reminder;
}

const press: Deed = async (life) => {
  const { dice, phone, app, judge } = life;
  if (phone.centre.tray.size === 0) life.wait(untilNextAlarm(life) + phone.lateness);
  const tray = [...phone.centre.tray.values()].filter((shown) => judge.meanings.has(shown));
  const shown = dice.pick(
    tray.sort((one, other) => other.at - one.at).slice(0, dice.oneOf(1, 1, 8)),
  );
  if (!shown || judge.wasKilledMidway) return;
  const button = dice.oneOf(
    'done',
    'done',
    'snooze',
    'snooze',
    'skip',
    phone.os === 'ios' ? 'reschedule' : null,
  );
  const alerts = judge.meanings.get(shown)!;
  life.note('presses on alerts', [button, shown.title, alerts.map(({ turn }) => turn.key)]);

  const before = life.reminders;
  for (const alert of alerts) {
    const reminder = life.reminders.find(({ id }) => id === alert.turn.reminderId);
    if (reminder) life.replace(afterPress(life, reminder, alert, button));
  }
  let hasEnded = false;
  const wasStruck = await life.atRisk(async () => (hasEnded = await app.press(shown, button)));
  if (!hasEnded) phone.process?.kill();
  if (wasStruck && (button === 'snooze' ? !life.isSnoozeStored() : life.answerNotAsStored())) {
    // Nothing was saved. Android's alert must then still be there, to be pressed again.
    life.reminders = before;
    life.note('presses not saved');
    if (phone.os === 'android' && !phone.centre.tray.has(shown.request.id))
      throw new Finding('answers differ', `lost: ${button} on "${shown.title}"`);
    phone.process?.kill();
  }
  life.review();
  if (wasStruck || !dice.chance(20)) return;
  life.wait(2 * SECOND);
  life.note('repeated presses');
  await app.press(shown, button);
  life.review();
};

const restart: Deed = async (life) => {
  const { phone, judge, dice, moment } = life;
  life.note('restarts');
  phone.switchOff();
  phone.waitUntil(moment.now + lengthUpTo(life, dice.oneOf(2 * MINUTE, 10 * HOUR, 3 * DAY)));
  phone.switchOn();
  judge.passed(moment.now, 'the phone was off');
};

const forceStop: Deed = async (life) => {
  life.note('force-stops');
  life.phone.forceStop();
  if (life.phone.os === 'android') life.judge.silenced('the system had deleted the alarms');
};

const travel: Deed = async (life) => {
  const { dice, phone, moment } = life;
  const zone = dice.oneOf(...ZONES);
  const offsetIn = (name: string): number =>
    DateTime.fromMillis(moment.now, { zone: name }).offset * MINUTE;
  // A journey takes at least as long as the clocks go back.
  life.wait(
    Math.max(0, offsetIn(moment.zone) - offsetIn(zone)) + HOUR + lengthUpTo(life, 6 * HOUR),
  );
  phone.setZone(zone);
  life.note('journeys', zone);
  life.judge.outdated(life.view, { wasKilled: false });
  if (dice.chance(60)) await life.open();
};

/** The clock is set ahead, the app is used, and the clock is put right. */
const wrongClock: Deed = async (life) => {
  const { dice, phone, judge, moment } = life;
  const ahead = 3 * HOUR + lengthUpTo(life, dice.oneOf(DAY, 5 * DAY, 60 * DAY));
  phone.setClock(moment.now + ahead);
  life.note('changes of the clock');
  judge.passed(moment.now, 'the clock was changed');
  const before = life.reminders;
  for (let left = dice.between(0, 2); left > 0 && (await life.open()); left--) {
    await dice.oneOf(answer, answer, add, pauseOrResume)(life);
  }
  putAway(life);
  phone.setClock(moment.now + 10 * MINUTE);
  life.note('changes of the clock');
  life.reminders = life.reminders.map((reminder) =>
    before.some(({ id, runsAfter }) => id === reminder.id && runsAfter === reminder.runsAfter)
      ? reminder
      : { ...reminder, runsAfter: stampFor(reminder.typed, life.moment.now, moment.zone) },
  );
  judge.silenced('the clock was changed');
  while (!(await life.open()));
};

const changePermissions: Deed = async (life) => {
  const { phone, dice, judge } = life;
  if (phone.os === 'ios' || dice.chance(40)) {
    life.note('changes of permission');
    phone.setPermission(false);
    life.wait(lengthUpTo(life, 2 * DAY));
    if (dice.chance(50)) await visit(life);
    putAway(life);
    return phone.setPermission(true);
  }
  life.note('changes of exact alarms', !phone.allowsExactAlarms);
  phone.setExactAlarms(!phone.allowsExactAlarms);
  if (phone.allowsExactAlarms) return life.wait(0);
  phone.inexactDelay = dice.between(1, 70) * MINUTE;
  judge.silenced('the system had deleted the alarms');
};

const backgroundRefill: Deed = async (life) => {
  if (life.phone.isStopped) return;
  life.note('background refills');
  await life.atRisk(() => life.app.refillInBackground());
  life.review();
};

export const EVENTS: [weight: number, event: Deed][] = [
  [36, visit],
  [40, press],
  [6, restart],
  [3, forceStop],
  [4, travel],
  [3, wrongClock],
  [4, changePermissions],
  [4, backgroundRefill],
];

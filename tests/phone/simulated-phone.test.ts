// The lives prove little unless the phone is as unforgiving as the real ones.
import type { NotificationTriggerInput } from 'expo-notifications';

import type { PhoneOs } from '@/shared/services/notifier/phone-api';
import { fixedStamp, HOUR } from '@/shared/time';
import { notificationsFor } from '~tools/simulation/phone/expo-notifications';
import { SimulatedPhone } from '~tools/simulation/phone/phone';

import { BOTH_SYSTEMS } from './support';

function barePhone(os: PhoneOs, now = '2027-06-01T07:00') {
  const phone = new SimulatedPhone({ os, now, zone: 'Europe/Paris' });
  const { process, device } = phone.startProcess();
  const api = notificationsFor(phone, process);
  const set = (identifier: string, trigger: object) =>
    api.scheduleNotificationAsync({
      identifier,
      content: { title: identifier, data: { note: 1 }, categoryIdentifier: 'set' },
      trigger: trigger as NotificationTriggerInput,
    });
  const inHours = (hours: number) => ({ type: 'date', date: phone.moment.now + hours * HOUR });
  return { phone, process, api, set, inHours, notifier: device.notifier };
}

test('iOS silently keeps only 64 requests, and an Android tray hides what is past 24', async () => {
  const counts = [];
  for (const os of BOTH_SYSTEMS) {
    const { phone, set, inHours } = barePhone(os);
    for (let hour = 1; hour <= 70; hour++) await set(`${hour}`, inHours(hour));
    counts.push([phone.waitUntil('2027-07-01T00:00').length, phone.centre.tray.size]);
  }
  expect(counts).toEqual([
    [70, 24],
    [64, 64],
  ]);
});

test('a past date is dropped by Android and rejected by iOS', async () => {
  const [android, ios] = [barePhone('android'), barePhone('ios')];
  await android.set('past', android.inHours(-1));
  expect(android.phone.centre.pending).toEqual([]);
  await expect(ios.set('past', ios.inHours(-1))).rejects.toThrow('greater than 0');
});

test('Android has no calendar trigger', async () => {
  await expect(barePhone('android').set('one', { type: 'calendar' })).rejects.toThrow('Android');
});

test('Android loses a one-off while it is off, and a repeating request moves on', async () => {
  const { phone, set, inHours } = barePhone('android');
  await set('once', inHours(1));
  await set('daily', { type: 'daily', hour: 8, minute: 0 });
  phone.switchOff();
  phone.waitUntil('2027-06-01T09:00');
  expect(phone.switchOn()).toEqual([]);
  expect(phone.waitUntil('2027-06-03T00:00')).toMatchObject([{ title: 'daily' }]);
});

test.each([
  ['a force-stop', (phone: SimulatedPhone) => phone.forceStop()],
  ['losing exact alarms', (phone: SimulatedPhone) => phone.setExactAlarms(false)],
])('after %s, Android lists alarms that never ring', async (_, upset) => {
  const { phone, set, inHours } = barePhone('android');
  await set('once', inHours(1));
  upset(phone);
  expect([phone.waitUntil('2027-06-03T00:00'), phone.centre.pending.length]).toEqual([[], 1]);
});

test.each([
  ['android', '2027-03-27T12:00', ['2027-03-28T01:30:00Z', '2027-03-29T01:30:00Z']],
  ['ios', '2027-03-27T12:00', ['2027-03-28T01:30:00Z', '2027-03-29T00:30:00Z']],
  ['android', '2027-10-30T12:00', ['2027-10-31T01:30:00Z', '2027-11-01T01:30:00Z']],
  ['ios', '2027-10-30T12:00', ['2027-10-31T00:30:00Z', '2027-11-01T01:30:00Z']],
] as const)('a daily 02:30 on %s, across the clock change after %s', async (os, now, instants) => {
  const { phone, set } = barePhone(os, now);
  await set('daily', { type: 'daily', hour: 2, minute: 30 });
  const shown = phone.waitUntil(phone.moment.now + 48 * HOUR);
  expect(shown.map(({ at }) => fixedStamp(at))).toEqual(instants);
});

test.each([
  ['android', { dataString: '{"note":1}' }, 1, { opensApp: true, runsTask: true }],
  ['ios', { data: { note: 1 } }, 1000, { opensApp: false, runsTask: false }],
] as const)(
  'a raw press on %s has its own data, unit and defaults',
  async (os, content, unit, route) => {
    const { phone, api, set, inHours } = barePhone(os);
    await api.setNotificationCategoryAsync('set', [{ identifier: 'done', buttonTitle: 'Done' }]);
    await set('once', inHours(1));
    const [shown] = phone.waitUntil('2027-06-01T08:00');
    expect(phone.press(shown!, 'done')).toMatchObject({
      ...route,
      response: { notification: { date: shown!.at / unit, request: { content } } },
    });
    expect(phone.centre.tray.size).toBe(os === 'android' ? 1 : 0);
  },
);

test('with no handler, nothing shows in the foreground', async () => {
  const { phone, process, api, set, inHours } = barePhone('ios');
  api.setNotificationHandler(null);
  process.isInForeground = true;
  await set('once', inHours(1));
  expect(phone.waitUntil('2027-06-01T08:00')).toMatchObject([{ hiddenBy: 'foreground' }]);
});

test.each([
  ['android', 'denied'],
  ['ios', 'undetermined'],
] as const)(
  'before the first prompt %s says %s, and the adapter still asks',
  async (os, status) => {
    const { phone, api, notifier } = barePhone(os);
    phone.centre.permission = 'unasked';
    phone.answerToPrompt = 'refused';
    expect((await api.getPermissionsAsync()).status).toBe(status);
    expect([await notifier.getPermission(), await notifier.requestPermission()]).toEqual([
      'undetermined',
      'denied',
    ]);
  },
);

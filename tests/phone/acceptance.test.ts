import { medicine, repeating } from '~tests/support/drafts';

import { BOTH_SYSTEMS, openOnPhone } from './support';

describe.each(BOTH_SYSTEMS)('on the simulated %s phone', (os) => {
  test('acceptance 5: reboot survival', async () => {
    const on = await openOnPhone(os, '2027-06-01T08:50');
    await on.add(repeating('2027-06-01T09:00', 1, 'month'));
    on.phone.switchOff();
    on.phone.waitUntil('2027-06-01T08:52');
    on.phone.switchOn();

    expect(on.ringsUntil('2027-06-01T12:00')).toEqual(['2027-06-01T09:00']);
    expect(on.tray()).toMatchObject([{ title: 'Electricity, due today' }]);
  });

  test('acceptance 6: snooze from notification', async () => {
    const on = await openOnPhone(os, '2027-06-01T08:50');
    const id = await on.add(repeating('2027-06-01T09:00', 1, 'month'));
    on.awayUntil('2027-06-01T09:02');
    await on.app.press(on.tray()[0]!, 'snooze');

    expect(on.phone.process?.isInForeground).toBe(os === 'ios');
    expect(on.tray()).toEqual([]);
    expect(await on.history(id)).toEqual(['2027-06-01T09:00 snoozed']);
    expect(on.ringsUntil('2027-06-01T12:00')).toEqual(['2027-06-01T09:17']);
  });

  test('a Snooze that the opened app is handed again does not move the time', async () => {
    const on = await openOnPhone(os, '2027-06-01T07:00');
    await on.add(medicine('2027-06-01', ['08:00']));
    const [alert] = on.awayUntil('2027-06-01T08:00');
    await on.app.press(alert!, 'snooze');
    on.phone.waitUntil('2027-06-01T08:10');
    await on.app.open();
    await on.app.press(alert!, 'snooze');
    expect(on.ringsUntil('2027-06-01T12:00')).toEqual(['2027-06-01T08:15']);
  });

  test('opening the app after a force-stop sets the dead alarms again', async () => {
    const on = await openOnPhone(os, '2027-06-01T07:00');
    await on.add(medicine('2027-06-01', ['08:00']));
    on.phone.forceStop();
    await on.app.open();
    expect(on.ringsUntil('2027-06-01T12:00')).toEqual(['2027-06-01T08:00']);
  });
});

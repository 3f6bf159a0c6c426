import type { PhoneOs } from '@/shared/services/notifier/phone-api';

import { isSimulated } from '../phone/app-process';
import { IOS_REQUEST_LIMIT } from '../phone/notification-centre';
import { EVENTS, letTimePass } from './around-the-phone';
import { Finding, Tally } from './findings';
import { add } from './in-the-app';
import { Life } from './life';
import { DAY } from './model';

export interface LifeReport {
  /** Null where every promise was kept. */
  finding: Finding | null;
  diary: string[];
}

/** Even seeds live on Android and odd ones on iOS. */
export const osOf = (seed: number): PhoneOs => (seed % 2 === 0 ? 'android' : 'ios');

async function liveThrough(life: Life, days: number, warnings: unknown[]): Promise<void> {
  const { dice, phone, tally, moment } = life;
  await life.app.open();
  for (let left = dice.between(1, 7); left > 0 && (await life.open()); left--) await add(life);
  while (life.moment.now < moment.now + days * DAY) {
    letTimePass(life);
    await dice.weighted(EVENTS)(life);
    if (warnings.length > 0) throw warnings[0];
    if (phone.centre.mostPending > IOS_REQUEST_LIMIT)
      throw new Finding('too many pending', `${phone.centre.mostPending} during a refill`);
  }
  tally.count('days', Math.floor((life.moment.now - moment.now) / DAY));
}

/** Lives the life of that seed. One at a time, since it takes over the process's ids and warnings. */
export async function live(seed: number, days: number, tally = new Tally()): Promise<LifeReport> {
  const life = new Life(seed, osOf(seed), tally);
  const warnings: unknown[] = [];
  const [{ warn }, { randomUUID }] = [console, crypto];
  let ids = 0;
  console.warn = (error: unknown) => isSimulated(error) || warnings.push(error);
  crypto.randomUUID = () => `0-0-0-0-${++ids}`;
  try {
    await liveThrough(life, days, warnings);
    return { finding: null, diary: life.diary };
  } catch (error) {
    const detail = (error as Error).stack ?? String(error);
    const finding = error instanceof Finding ? error : new Finding('unexpected error', detail);
    return { finding, diary: life.diary };
  } finally {
    console.warn = warn;
    crypto.randomUUID = randomUUID;
    life.phone.process?.kill();
    life.phone.disk.sqlite.raw.close();
  }
}

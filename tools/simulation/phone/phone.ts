import type { NotificationResponse } from 'expo-notifications';

import type { Device } from '@/shared/runtime';
import type { PhoneOs } from '@/shared/services/notifier/phone-api';
import { createPhoneNotifier } from '@/shared/services/notifier/phone-notifier';
import { type Instant, instantOfStamp, type Moment, type Stamp } from '@/shared/time';

import { createNodeDevice, type NodeDevice, type NodeDeviceOptions } from '../node-device';
import { AppProcess, type Fault } from './app-process';
import { nativeResponse, notificationsFor, TAP_ON_BODY } from './expo-notifications';
import { type Delivery, NotificationCentre } from './notification-centre';

export interface PhoneOptions extends Omit<NodeDeviceOptions, 'notifier'> {
  os: PhoneOs;
}

/** What the system does about a press. */
export interface PressRoute {
  response: NotificationResponse;
  opensApp: boolean;
  runsTask: boolean;
}

const IS_WRITE = /^\s*(insert|update|delete|commit)/i;

/** The phone without the app: its clock, power, settings, storage and notifications. */
export class SimulatedPhone {
  readonly os: PhoneOs;
  readonly moment: Moment;
  readonly centre: NotificationCentre;
  readonly disk: Pick<NodeDevice, 'sqlite' | 'storage'>;
  process: AppProcess | null = null;
  isOn = true;
  allowsExactAlarms = true;
  /** How late Android rings where alarms are inexact. */
  inexactDelay = 0;
  answerToPrompt: 'granted' | 'refused' = 'granted';
  /** Null again once it has struck. */
  fault: Fault | null = null;
  /** Android tells a force-stopped app of nothing, not even a restart, until it is opened. */
  isStopped = false;
  private readonly hardware: NodeDevice;

  constructor({ os, ...options }: PhoneOptions) {
    this.os = os;
    this.hardware = createNodeDevice(options);
    this.disk = this.hardware;
    this.moment = this.hardware.moment;
    this.centre = new NotificationCentre(
      os,
      this.moment,
      () => this.process?.isInForeground === true && this.process.handler === null,
    );
  }

  get lateness(): number {
    return this.os === 'android' && !this.allowsExactAlarms ? this.inexactDelay : 0;
  }

  /** Starts a process, and gives the device as that process sees it, under the real adapter. */
  startProcess(): { process: AppProcess; device: Device } {
    const { sqlite, storage, clock, readRegion, appVersion } = this.hardware;
    const process = new AppProcess(
      (isWrite) => this.takeFault(isWrite),
      () => {
        this.process = null;
        if (sqlite.raw.inTransaction) sqlite.raw.exec('ROLLBACK');
      },
    );
    this.process = process;
    this.isStopped = false;
    const device: Device = {
      clock,
      readRegion,
      appVersion,
      connect: async () => ({
        execute: (text) => process.step(IS_WRITE.test(text), () => sqlite.execute(text)),
        query: (text, values) =>
          process.step(IS_WRITE.test(text), () => sqlite.query(text, values)),
      }),
      storage: {
        getItem: (key) => process.step(false, () => storage.getItem(key)),
        setItem: (key, value) => process.step(true, () => storage.setItem(key, value)),
        removeItem: (key) => process.step(true, () => storage.removeItem(key)),
      },
      notifier: createPhoneNotifier({
        notifications: notificationsFor(this, process),
        os: this.os,
        clock,
        canScheduleExactAlarms: this.os === 'android' ? async () => this.allowsExactAlarms : null,
        hasBackgroundTasks: true,
      }),
    };
    return { process, device };
  }

  /** Lets time pass, and returns what the system tried to show meanwhile. No app code runs. */
  waitUntil(time: Instant | Stamp): Delivery[] {
    const { centre, moment, lateness } = this;
    const end = typeof time === 'number' ? time : instantOfStamp(time, moment.zone);
    const seen = centre.deliveries.length;
    while (this.isOn) {
      const [alarm] = centre.alarms;
      if (!alarm || alarm.at + lateness > end) break;
      moment.now = Math.max(moment.now, alarm.at + lateness);
      centre.ring(alarm, lateness);
    }
    moment.now = end;
    return centre.deliveries.slice(seen);
  }

  /** Alarms that the clock jumps over ring at once, and the others keep their instants. */
  setClock(now: Instant): Delivery[] {
    this.moment.now = now;
    const overdue = this.waitUntil(now);
    if (this.os === 'ios' && this.isOn) this.centre.armAll();
    return overdue;
  }

  /** iOS works its calendar triggers out again. Android's alarms stay where they are. */
  setZone(zone: string): void {
    this.moment.zone = zone;
    if (this.os === 'ios' && this.isOn) this.centre.armAll();
  }

  switchOff(): void {
    this.process?.kill();
    this.isOn = false;
    if (this.os === 'android') this.centre.tray.clear();
  }

  /** No app code runs. Android deletes the one-offs that passed, and iOS shows them late. */
  switchOn(): Delivery[] {
    this.isOn = true;
    const late = this.os === 'ios' ? this.waitUntil(this.moment.now) : [];
    if (!this.isStopped) this.centre.armAll();
    return late;
  }

  /** On iOS this is only swiping the app away, which leaves its requests alone. */
  forceStop(): void {
    this.process?.kill();
    if (this.os === 'ios') return;
    this.isStopped = true;
    this.centre.killAlarms();
    this.centre.tray.clear();
  }

  /** Android ends the process and its alarms when this permission is taken away. */
  setExactAlarms(isAllowed: boolean): void {
    if (this.os === 'android' && this.allowsExactAlarms && !isAllowed) {
      this.process?.kill();
      this.centre.killAlarms();
    }
    this.allowsExactAlarms = isAllowed;
  }

  setPermission(isGranted: boolean): void {
    this.centre.permission = isGranted ? 'granted' : 'refused';
    if (isGranted || this.os === 'ios') return;
    this.process?.kill();
    this.centre.tray.clear();
  }

  /** `button` is an action's identifier, or null for the body. */
  press(delivery: Delivery, button: string | null): PressRoute {
    const isAndroid = this.os === 'android';
    const action = delivery.buttons.find(({ identifier }) => identifier === button);
    if (button !== null && !action) throw new Error(`"${delivery.title}" has no ${button} button.`);
    // Android leaves a notification up after a press on one of its buttons.
    if (!isAndroid || !action) this.centre.tray.delete(delivery.request.id);
    return {
      response: nativeResponse(delivery, button ?? TAP_ON_BODY, this.os),
      opensApp: !action || (action.options?.opensAppToForeground ?? isAndroid),
      runsTask: isAndroid && action !== undefined && !this.process?.isInForeground,
    };
  }

  private takeFault(isWrite: boolean): Fault['kind'] | null {
    const { fault } = this;
    if (!fault || (fault.kind === 'failure' && !isWrite) || fault.afterSteps-- > 0) return null;
    this.fault = null;
    return fault.kind;
  }
}

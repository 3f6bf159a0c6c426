import type { Notifier } from './notifier';

export const createDeviceNotifier = (): Notifier => ({
  getPermission: async () => 'undetermined',
  requestPermission: async () => 'undetermined',
});

export * from './local-notifier';
export * from './notifier';

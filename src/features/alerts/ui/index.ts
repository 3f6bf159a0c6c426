export * from './alert-notice';
export * from './cover-line';
export * from './in-page-alerts';
export * from './press-follower';
export * from './system-settings';
export * from './use-alert-health';

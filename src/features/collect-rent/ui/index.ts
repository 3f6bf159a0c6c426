export * from './rent-forms';
export * from './rent-status';
export * from './send-reminder-button';
export * from './tenant-form';

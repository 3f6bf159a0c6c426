export * from './reminder-form';
export * from './template-grid';
export * from './use-reminder-form';

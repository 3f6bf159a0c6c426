export * from './input';
export * from './input-rules';
export * from './outlook';
export * from './save-reminder';
export * from './templates';

export * from './linked-reminders';

export * from './reminders-screen';

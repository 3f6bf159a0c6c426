export * from './debts-screen';

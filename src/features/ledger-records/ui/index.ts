export * from './ledger-form';
export * from './linked-reminders-section';
export * from './record-screen';
export * from './records-screen';
export * from './sectioned-list';
export * from './use-ledger-actions';

export * from './tenant-ledger-screen';

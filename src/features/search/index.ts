export { type Findings, findRecords, listReminders } from './find-records';
export * from './narrowing';

export * from './model';
export { dayTotal, gridDates, markedItems, summariseMonth } from './rules/month';
export * from './storage/read-agenda';
export { readDays, readOccurrences } from './storage/read-days';

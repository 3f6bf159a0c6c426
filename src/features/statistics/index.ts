export * from './forecast';
export { FINAL_OUTCOMES, type HistoryFilter } from './history/filter';
export * from './history/tallies';
export * from './ledgers';
export * from './listings';
export * from './own-record';
export * from './periods';
export * from './reports';
export * from './summary';

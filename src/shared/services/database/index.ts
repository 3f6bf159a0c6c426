export { type StateNote, stateNote } from './app-state';
export * from './bulk';
export { NewerDatabaseError } from './migrate';
export * from './open-database';
export * from './types';

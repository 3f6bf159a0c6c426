export * from './runtime-context';
export * from './use-is-in-view';
export * from './use-moment';
export * from './use-stored';

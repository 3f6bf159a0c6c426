export * from './occurrence-row';
export * from './use-answers';

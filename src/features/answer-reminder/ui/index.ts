export * from './answer-buttons';
export * from './history-row';
export * from './occurrence-row';
export * from './use-answers';

export * from './debt-forms';
export * from './debt-row';

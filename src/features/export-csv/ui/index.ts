export * from './export-row';

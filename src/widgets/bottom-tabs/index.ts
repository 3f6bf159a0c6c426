export * from './bottom-tabs';

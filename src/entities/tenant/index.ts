export * from './commands';
export * from './queries';
export * from './rules';
export * from './tables';

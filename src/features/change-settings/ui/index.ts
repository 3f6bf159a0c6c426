export * from './choice-rows';
export * from './currency-row';
export * from './switches';

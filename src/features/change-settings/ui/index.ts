export * from './choice-rows';
export * from './currency-choice';
export * from './switches';

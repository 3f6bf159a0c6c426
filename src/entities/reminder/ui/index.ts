export * from './category-looks';
export * from './due-line';

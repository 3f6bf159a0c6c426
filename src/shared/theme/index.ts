export * from './fonts';
export * from './theme-provider';
export * from './tokens';
export * from './use-is-cramped';
export * from './use-text-scale';

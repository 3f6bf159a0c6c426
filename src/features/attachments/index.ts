export * from './staging';
export * from './sweeping';

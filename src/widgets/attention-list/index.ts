export * from './attention-list';
export * from './use-attention';

export * from './feedback-row';

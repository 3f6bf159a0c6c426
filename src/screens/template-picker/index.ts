export * from './template-picker-screen';

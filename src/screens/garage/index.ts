export * from './garage-screen';

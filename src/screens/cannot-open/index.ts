export * from './cannot-open-screen';

export * from './statistics-screen';

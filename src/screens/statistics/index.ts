export * from './statistics-entries-screen';
export * from './statistics-screen';

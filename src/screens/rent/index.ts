export * from './rent-screen';

export * from './vehicle-detail-screen';

export * from './debt-detail-screen';

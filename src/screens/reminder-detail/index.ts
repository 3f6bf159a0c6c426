export * from './reminder-detail-screen';

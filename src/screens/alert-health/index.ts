export * from './alert-health-screen';

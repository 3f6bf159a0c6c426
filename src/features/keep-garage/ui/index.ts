export * from './service-forms';
export * from './service-row';
export * from './vehicle-forms';

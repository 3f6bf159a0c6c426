export * from './back-up-row';
export * from './restore-row';

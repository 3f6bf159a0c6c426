export * from './onboarding-screen';

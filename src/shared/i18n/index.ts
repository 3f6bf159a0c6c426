export * from './formats';
export * from './languages';
export * from './refusal';
export * from './translator';
export * from './wording';

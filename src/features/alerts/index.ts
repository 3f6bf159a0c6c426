export * from './keeping/alert-keeper';
export type { PressOutcome } from './keeping/presses';
export type { AlertStatus } from './keeping/reconcile';
export { firingOf, reminderIdsOf, type Subject, unpackPayload } from './payload';
export * from './planning/plan-alerts';

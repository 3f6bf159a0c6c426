/** A phone shows alerts itself, also over the open app. */
export const InPageAlerts = (): null => null;

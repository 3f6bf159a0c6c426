/** A closed page runs nothing. */
export const defineBackgroundTasks = (): void => undefined;

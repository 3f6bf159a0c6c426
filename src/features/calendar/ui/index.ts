export type { CalendarFilter } from '../model';
export * from './agenda-view';
export * from './calendar-view';
export * from './today-button';

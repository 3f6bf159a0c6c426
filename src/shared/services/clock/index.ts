import type { Moment } from '@/shared/time';

/** The time and the zone, read afresh on every call. */
export type Clock = () => Moment;

import {
  type Category,
  DEFAULT_LEAD_DAYS,
  type FoodTiming,
  type IntervalUnit,
  type ReminderKind,
} from '@/entities/reminder';
import type { TimeOfDay } from '@/shared/time';

export interface Rhythm {
  kind: ReminderKind;
  intervalCount: number;
  intervalUnit: IntervalUnit;
  leadDays: number[];
  doseTimes?: TimeOfDay[];
  foodTiming?: FoodTiming;
}

const repeats = (
  intervalCount: number,
  intervalUnit: IntervalUnit,
  leadDays: number[] = [],
): Rhythm => ({ kind: 'recurring', intervalCount, intervalUnit, leadDays });

const expires = (leadDays = DEFAULT_LEAD_DAYS): Rhythm => ({
  ...repeats(1, 'month', leadDays),
  kind: 'expiry',
});

const taken = (unit: IntervalUnit, doseTimes?: TimeOfDay[], foodTiming?: FoodTiming): Rhythm => ({
  ...repeats(1, unit),
  kind: 'medicine',
  doseTimes,
  foodTiming,
});

/** What a reminder starts with when its kind is switched. */
export const USUAL_RHYTHMS: Record<ReminderKind, Rhythm> = {
  expiry: expires(),
  recurring: repeats(1, 'month'),
  medicine: taken('day'),
};

// In the order of the picker, the most often added first.
const CATALOGUE = {
  bills: {
    electricity: repeats(1, 'month', [3]),
    water: repeats(1, 'month', [3]),
    internet: repeats(1, 'month', [3]),
    gas: repeats(1, 'month', [3]),
    creditCard: repeats(1, 'month', [3, 1]),
    societyCharges: repeats(1, 'month', [3]),
    schoolFees: repeats(3, 'month', [7, 1]),
    mobile: repeats(1, 'month', [1]),
    subscription: repeats(1, 'month', [3]),
  },
  medicine: {
    dailyMedicine: taken('day'),
    twiceDaily: taken('day', ['08:00', '20:00'], 'after'),
    thriceDaily: taken('day', ['08:00', '14:00', '20:00'], 'after'),
    weeklyMedicine: taken('week'),
    monthlyMedicine: taken('month'),
    refill: repeats(1, 'month', [3]),
  },
  documents: {
    passport: expires(),
    licence: expires(),
    pan: expires(),
    aadhaar: expires(),
    visa: expires(),
    insurancePolicy: expires(),
    warranty: expires(),
    otherDocument: expires(),
  },
  vehicle: {
    vehicleInsurance: expires(),
    pollution: expires(),
    fitness: expires(),
    vehicleService: repeats(6, 'month', [7, 1]),
    engineOil: repeats(6, 'month', [7]),
    tyres: repeats(6, 'month', [7]),
    battery: repeats(1, 'year', [7]),
  },
  home: {
    acService: repeats(6, 'month', [7]),
    pestControl: repeats(3, 'month', [7]),
    waterTank: repeats(6, 'month', [7]),
    chimney: repeats(6, 'month', [7]),
    painting: repeats(5, 'year', [30, 7]),
    generator: repeats(6, 'month', [7]),
  },
  rental: {
    rentCollection: repeats(1, 'month', [1]),
    agreement: expires([60, 30, 7, 1]),
    deposit: expires(),
    propertyTax: repeats(1, 'year', [30, 7, 1]),
  },
  garden: {
    watering: repeats(2, 'day'),
    fertiliser: repeats(1, 'month'),
    pruning: repeats(3, 'month'),
  },
  pets: {
    vaccination: repeats(1, 'year', [15, 7, 1]),
    deworming: repeats(3, 'month', [3]),
    fleas: repeats(1, 'month', [1]),
    grooming: repeats(6, 'week', [3]),
    vet: repeats(1, 'year', [7, 1]),
  },
  custom: { custom: USUAL_RHYTHMS.recurring },
} satisfies Record<Category, Record<string, Rhythm>>;

export type TemplateId = { [Group in Category]: keyof (typeof CATALOGUE)[Group] }[Category];

export interface Template extends Rhythm {
  id: TemplateId;
  category: Category;
}

export const TEMPLATES = Object.entries(CATALOGUE).flatMap(([category, rhythms]) =>
  Object.entries<Rhythm>(rhythms).map(([id, rhythm]) => ({ id, category, ...rhythm }) as Template),
);

export const templateWithId = (id: string): Template =>
  TEMPLATES.find((template) => template.id === id) ?? templateWithId('custom');

import * as planner from '@/features/alerts/planning/plan-alerts';
import type { NotificationItem } from '@/shared/services/notifier';
import { HOUR } from '@/shared/time';
import { type FindingKind, Tally } from '~tools/simulation/lives/findings';
import { live } from '~tools/simulation/lives/live';

const SEEDS = [0, 1, 2, 3];
const DAYS = 180;

afterEach(() => jest.restoreAllMocks());

test('random lives on Android and iOS keep every promise', async () => {
  const tally = new Tally();
  for (const seed of SEEDS) {
    const { finding } = await live(seed, DAYS, tally);
    expect({ seed, finding: finding?.message }).toEqual({ seed });
  }
  const tried = [
    'alerts shown',
    'presses on alerts',
    'edits',
    'kills midway',
    'failed writes',
    'journeys',
    'restarts',
  ];
  expect(tried.filter((what) => !tally.has(what))).toEqual([]);
});

type Plan = typeof planner.planAlerts;

const withItems =
  (change: (items: NotificationItem[]) => NotificationItem[]) =>
  (plan: Plan): Plan =>
  (...given) => {
    const { items, cover } = plan(...given);
    return { cover, items: change(items) };
  };

const BROKEN_PLANNERS: [string, FindingKind, (plan: Plan) => Plan][] = [
  [
    'drops its second request',
    'alert lost',
    withItems((items) => items.filter((_, index) => index !== 1)),
  ],
  [
    'fills only 20 places',
    'alert lost',
    (plan) => (all, moment, wording) => plan(all, moment, wording, 20),
  ],
  [
    'fills 55 places',
    'too many pending',
    (plan) => (all, moment, wording) => plan(all, moment, wording, 55),
  ],
  [
    'sets its first request twice',
    'alert duplicated',
    withItems((items) => [
      ...items.slice(0, 49),
      ...items.slice(0, 1).map((item) => ({ ...item, id: 'copy' })),
    ]),
  ],
  [
    'rings an hour late',
    'alert wrong',
    withItems((items) =>
      items.map((item) => ({
        ...item,
        trigger: { kind: 'once', at: item.trigger.at + HOUR, wall: null },
      })),
    ),
  ],
  [
    'forgets what was answered early',
    'alert wrong',
    (plan) =>
      (all, ...rest) =>
        plan(
          [...all].map((schedule) => ({
            ...schedule,
            records: schedule.records.filter(({ actedAt }) => actedAt === null),
          })),
          ...rest,
        ),
  ],
  [
    'never asks to open the app',
    'cover ended unannounced',
    withItems((items) =>
      items.map((item) => ({ ...item, body: item.body.replace(/\n[^#]*$/, '') })),
    ),
  ],
];

test.each(BROKEN_PLANNERS)('the judge catches a planner that %s', async (_, kind, breakPlanner) => {
  const broken = breakPlanner(planner.planAlerts);
  jest.spyOn(planner, 'planAlerts').mockImplementation(broken);
  let found: FindingKind | undefined;
  for (let seed = 0; seed < 20 && !found; seed++) found = (await live(seed, DAYS)).finding?.kind;
  expect(found).toBe(kind);
});

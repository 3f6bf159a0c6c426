import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isLanguage, APP_LANGUAGES } from '@/shared/i18n/languages';
import type { KeyValueStorage } from '@/shared/services/key-value';
import type { Region } from '@/shared/services/region';

export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export const LONGEST_SNOOZE_MINUTES = 24 * 60;

/** What each setting may be. The backup reader checks a file's settings against the same rules. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_CHOICES),
  language: z.enum(APP_LANGUAGES),
  snoozeMinutes: z.int().min(1).max(LONGEST_SNOOZE_MINUTES),
  analyticsEnabled: z.boolean(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  /** Null follows the phone's region. */
  firstWeekday: z.literal([0, 1, 2, 3, 4, 5, 6]).nullable(),
  remindersView: z.enum(['list', 'calendar', 'agenda']),
  recentSearches: z.array(z.string()),
  lastBackupAt: z.number().nullable(),
  isOnboarded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore extends Pick<
  StoreApi<Settings>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Takes effect once it is stored, so a failed write changes nothing. */
  update(changes: Partial<Settings>): Promise<void>;
}

export const SETTINGS_KEY = 'settings';

export const defaultSettings = (region: Region): Settings => ({
  theme: 'system',
  language: region.languages.find(isLanguage) ?? 'en',
  snoozeMinutes: 15,
  analyticsEnabled: true,
  currency: region.currency ?? 'USD',
  firstWeekday: null,
  remindersView: 'list',
  recentSearches: [],
  lastBackupAt: null,
  isOnboarded: false,
});

/** Unreadable settings must not keep a person from their reminders, so each falls back alone. */
function readableSettings(text: string | null): Partial<Settings> {
  try {
    const stored: Record<string, unknown> = JSON.parse(text ?? '{}');
    return Object.fromEntries(
      Object.entries(settingsSchema.shape)
        .filter(([name, rule]) => rule.safeParse(stored[name]).success)
        .map(([name]) => [name, stored[name]]),
    );
  } catch {
    return {};
  }
}

export async function loadSettings(
  storage: KeyValueStorage,
  region: Region,
): Promise<SettingsStore> {
  const stored = readableSettings(await storage.getItem(SETTINGS_KEY));
  const { setState, ...store } = createStore<Settings>(() => ({
    ...defaultSettings(region),
    ...stored,
  }));
  let lastUpdate: Promise<unknown> = Promise.resolve();

  return {
    ...store,
    update(changes) {
      const update = lastUpdate.then(async () => {
        await storage.setItem(SETTINGS_KEY, JSON.stringify({ ...store.getState(), ...changes }));
        setState(changes);
      });
      lastUpdate = update.catch(() => undefined);
      return update;
    },
  };
}

import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Wording } from '@/shared/i18n';
import type { Runtime } from '@/shared/runtime';
import type { Settings } from '@/shared/stores';

export const RuntimeContext = createContext<Runtime | null>(null);

/** Apart from the runtime, so that the app can speak when its database will not open. */
export const WordingContext = createContext<Wording | null>(null);

function provided<Value>(value: Value | null): Value {
  if (value === null) throw new Error('Rendered outside the app’s providers');
  return value;
}

export const useRuntime = (): Runtime => provided(use(RuntimeContext));

export const useWording = (): Wording => provided(use(WordingContext));

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useStore(useRuntime().settings, (settings) => settings[name]);

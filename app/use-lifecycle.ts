import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { CLOCK_TOPIC, outdateTopics } from '@/shared/hooks';
import type { Runtime } from '@/shared/runtime';
import { MINUTE } from '@/shared/time';

import { startLifecycle } from './lifecycle';

/** Often enough to notice a new minute at once, even where the clock was set or the phone slept. */
const CLOCK_CHECK_MS = 1000;

/** Time for Done or Save to be painted first. */
const REFILL_DELAY_MS = 120;

/** Keeps the screens in step with the database, the clock and the foreground. */
export function useLifecycle(runtime: Runtime, queries: QueryClient): void {
  useEffect(() => {
    const lifecycle = startLifecycle(runtime, REFILL_DELAY_MS);
    const currentMinute = (): number => Math.floor(Date.now() / MINUTE);
    let minute = currentMinute();
    const follow = (work: () => Promise<void>): void => {
      minute = currentMinute();
      void outdateTopics(queries, [CLOCK_TOPIC]);
      work().catch(console.warn);
    };

    const stopWatching = runtime.database.onChange(
      (changes) => void outdateTopics(queries, [...changes.keys()]),
    );
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') follow(lifecycle.wake);
      // Timers stop in the background, so a refill that is held back must start now.
      else void lifecycle.settled();
    });
    const timer = setInterval(() => {
      if (minute !== currentMinute()) follow(lifecycle.tick);
    }, CLOCK_CHECK_MS);
    runtime.analytics.track('app_opened');
    lifecycle.wake().catch(console.warn);

    return () => {
      clearInterval(timer);
      foreground.remove();
      stopWatching();
      lifecycle.stop();
    };
  }, [runtime, queries]);
}

import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { InPageAlerts, PressFollower } from '@/features/alerts/ui';
import { useFileSweeping } from '@/features/attachments/ui';
import { OnboardingScreen } from '@/screens/onboarding';
import { createQueryClient, RuntimeContext } from '@/shared/hooks';
import type { Runtime } from '@/shared/runtime';
import { DialogHost, SheetHost, ToastHost } from '@/shared/ui';

import { Navigation } from './navigation';
import { Presentation } from './presentation';
import { useLifecycle } from './use-lifecycle';

export function OpenedApp({ runtime }: { runtime: Runtime }): ReactElement {
  const [queries] = useState(createQueryClient);
  const theme = useStore(runtime.settings, (settings) => settings.theme);
  const isOnboarded = useStore(runtime.settings, (settings) => settings.isOnboarded);
  const wording = useSyncExternalStore((notify) => {
    // The phone's region or clock format may have changed while the app was away.
    const foreground = AppState.addEventListener('change', notify);
    const stopWatching = runtime.settings.subscribe(notify);
    return () => {
      foreground.remove();
      stopWatching();
    };
  }, runtime.wording);
  useLifecycle(runtime, queries);
  useFileSweeping(runtime.database);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queries}>
        <Presentation theme={theme} wording={wording}>
          <SheetHost>
            {isOnboarded ? (
              <>
                <InPageAlerts />
                <Navigation />
                <PressFollower />
              </>
            ) : (
              <OnboardingScreen />
            )}
          </SheetHost>
          <DialogHost />
          <ToastHost />
        </Presentation>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

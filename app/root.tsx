import './global.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { CannotOpenScreen } from '@/screens/cannot-open';
import { wordingFor } from '@/shared/i18n';
import type { Runtime } from '@/shared/runtime';
import { readDeviceRegion } from '@/shared/services/region/device';
import { defaultSettings, loadSettings, type Settings } from '@/shared/stores';
import { loadFonts } from '@/shared/theme';

import { openDeviceRuntime } from './device-runtime';
import { OpenedApp } from './opened-app';
import { Presentation } from './presentation';

type Start = { runtime: Runtime } | { error: unknown; settings: Settings };

void preventAutoHideAsync();

async function start(): Promise<Start> {
  // The system's fonts will do if these fail; reminders must still open.
  const fonts = loadFonts().catch(console.warn);
  try {
    const [runtime] = await Promise.all([openDeviceRuntime(), fonts]);
    return { runtime };
  } catch (error) {
    const region = readDeviceRegion();
    const [stored] = await Promise.all([
      loadSettings(AsyncStorage, region).catch(() => null),
      fonts,
    ]);
    return { error, settings: stored?.getState() ?? defaultSettings(region) };
  }
}

export function Root(): ReactElement | null {
  const [started, setStarted] = useState<Start | null>(null);
  useEffect(() => void start().then(setStarted), []);
  useEffect(() => {
    if (started) void hideAsync();
  }, [started]);

  if (!started) return null;
  if ('runtime' in started) return <OpenedApp runtime={started.runtime} />;

  // A browser's SQLite worker stays broken once it has failed to open.
  const retry = (): unknown =>
    Platform.OS === 'web' ? location.reload() : start().then(setStarted);
  return (
    <Presentation
      theme={started.settings.theme}
      wording={wordingFor(started.settings, readDeviceRegion())}
    >
      <CannotOpenScreen error={started.error} onRetry={retry} />
    </Presentation>
  );
}

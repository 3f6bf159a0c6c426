// Runs Expo's command line with no account, no telemetry and no network, on any operating system.
import { createRequire } from 'node:module';

Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });

createRequire(import.meta.url)('expo/bin/cli');

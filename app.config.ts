import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.recurringbillreminder';

const config: ExpoConfig = {
  name: 'Recurring Bill Reminder',
  slug: 'recurring-bill-reminder',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: '#080808',
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F4F6F7',
        dark: { backgroundColor: '#080808' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;

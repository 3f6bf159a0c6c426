const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
} = require('expo/config-plugins');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** A debug build needs the network to reach the development server. A release has no use for it. */
const withoutNetworkInRelease = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);

/** Without this, Android never admits that WhatsApp is installed. */
const withWhatsAppQuery = (config) =>
  withAndroidManifest(config, (mod) => {
    const [queries] = mod.modResults.manifest.queries;
    const isWhatsApp = ({ data }) => data?.[0].$['android:scheme'] === 'whatsapp';
    if (!queries.intent.some(isWhatsApp)) {
      queries.intent.push({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': 'whatsapp' } }],
      });
    }
    return mod;
  });

/** expo-notifications adds this, but every alert here is local. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager adds this mode, but the refill is a processing task. */
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

module.exports = (config) =>
  withoutNetworkInRelease(withWhatsAppQuery(withoutPush(withoutBackgroundFetch(config))));

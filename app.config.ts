import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';
import { version } from './package.json';

const APPLICATION_ID = 'app.foyer.journal';
const BRAND_COLOR = '#0868F0';
const HEADER_COLOR = '#17181C';
const FACE_ID_REASONS = {
  en: 'Foyer uses Face ID to unlock your books.',
  fr: 'Foyer utilise Face ID pour déverrouiller vos comptes.',
};

const config: ExpoConfig = {
  name: 'Foyer',
  slug: 'foyer',
  version,
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: {
    en: { ios: { NSFaceIDUsageDescription: FACE_ID_REASONS.en } },
    fr: { ios: { NSFaceIDUsageDescription: FACE_ID_REASONS.fr } },
  },
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries and the project template declare these. The system's pickers need none of them.
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    // Its Android backup rules name no file, which also keeps the books out of device transfers.
    ['expo-secure-store', { faceIDPermission: FACE_ID_REASONS.en, configureAndroidBackup: true }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASONS.en }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: HEADER_COLOR },
    ],
  ],
};

/** A debug build loads its JavaScript from Metro, so its own manifest grants INTERNET again. */
function withDebugInternetPermission(expoConfig: ExpoConfig): ExpoConfig {
  const permission =
    '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>';
  return withDangerousMod(expoConfig, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = join(platformProjectRoot, 'app/src/debug/AndroidManifest.xml');
      const manifest = await readFile(manifestPath, 'utf8');
      if (!manifest.includes(permission)) {
        await writeFile(manifestPath, manifest.replace('<application', `${permission}\n    $&`));
      }
      return modConfig;
    },
  ]);
}

export default withDebugInternetPermission(config);

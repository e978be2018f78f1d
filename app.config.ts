// Lets this file import the TypeScript plugins.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import locales from './generated/locales.json';
import { version } from './package.json';
import { withNoBackup } from './plugins/with-no-backup';
import { withOfflineRelease } from './plugins/with-offline-release';
import { withUnclippedText } from './plugins/with-unclipped-text';
import release from './release.json';

const BRAND = '#3B3FD8';

/** Apple's codes for why React Native, MMKV and expo-file-system use these APIs. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

const APPLE_CODES: Record<string, string> = { zh: 'zh-Hans', tl: 'fil' };

const config: ExpoConfig = {
  name: 'Sentence Builder',
  slug: 'sentence-builder',
  scheme: 'sentencebuilder',
  version,
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  locales: Object.fromEntries(
    Object.entries(locales).map(([code, { microphone }]) => [
      APPLE_CODES[code] ?? code,
      { ios: { NSMicrophoneUsageDescription: microphone } },
    ]),
  ),
  ios: {
    bundleIdentifier: release.iosBundleId,
    buildNumber: String(release.buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: release.androidPackage,
    versionCode: release.buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND,
    },
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-iap',
    ['expo-audio', { microphonePermission: locales.en.microphone, enableBackgroundPlayback: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND }],
  ],
  experiments: { reactCompiler: true },
  extra: { productId: release.productId, privacyUrl: release.privacyUrl, termsUrl: release.termsUrl },
};

const hardened = withUnclippedText(withNoBackup(config));

export default release.blockAndroidInternet ? withOfflineRelease(hardened) : hardened;

import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.starkept';
const GROUND = '#08080C';

/** Apple's reason codes for the APIs that modules/ uses. The App Store refuses a build without them. */
const API_REASONS = {
  FileTimestamp: ['C617.1', '3B52.1'],
  UserDefaults: ['CA92.1', '1C8F.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Starkept',
  slug: 'starkept',
  scheme: 'starkept',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    deploymentTarget: '18.0',
    appleTeamId: process.env.APPLE_TEAM_ID,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      backgroundColor: GROUND,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
    },
  },
  // Siri finds intents only in the app's own target, which this puts them in.
  experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
  plugins: [
    // Mods run from the last plugin to the first, so the first has the last word.
    './plugins/withPrivacy',
    './plugins/withIntelligence',
    './plugins/withListen',
    './plugins/withCapture',
    './plugins/withCalendar',
    './plugins/withHandsFree',
    '@bacons/apple-targets',
    'expo-router',
    // Built with Xcode 27, an app without scenes is stopped at launch.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 33 }, ios: { enableSceneSupport: true } },
    ],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 176, backgroundColor: GROUND },
    ],
  ],
};

export default config;

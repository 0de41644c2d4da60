const {
  withAppBuildGradle,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');
const broadcast = require('../targets/broadcast/expo-target.config');

const microphonePermission =
  'Starkept records your meetings and hears your questions. The audio stays on this phone.';
const speechRecognitionPermission =
  'Starkept turns speech into text on this phone, and never sends it to a server.';

const MINIFY = 'android.enableMinifyInReleaseBuilds';

// expo-audio's own switch for this also adds Android services that the app does not use.
const withBackgroundAudio = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = [...new Set([...modes, 'audio'])];
    return mod;
  });

// The broadcast extension hands over other apps' audio through the group's folder.
const withBroadcastGroup = (config) =>
  withEntitlementsPlist(config, (mod) => {
    Object.assign(mod.modResults, broadcast.entitlements);
    return mod;
  });

// Only an optimised build obeys the rule in modules/audio that keeps transcripts out of the log.
const withMinifier = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = mod.modResults.filter(({ key }) => key !== MINIFY);
    mod.modResults.push({ type: 'property', key: MINIFY, value: 'true' });
    return mod;
  });

const withOptimiser = (config) =>
  withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    mod.modResults.contents = contents.replace(
      'proguard-android.txt',
      'proguard-android-optimize.txt',
    );
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission,
        speechRecognitionPermission,
        androidSpeechServicePackages: ['com.google.android.as'],
      },
    ],
    withBackgroundAudio,
    withBroadcastGroup,
    withMinifier,
    withOptimiser,
  ]);

const { withPlugins } = require('expo/config-plugins');

const photosPermission =
  'Starkept finds your new screenshots and reads their text on this phone. It opens no other photo.';
const MOST_FILES = 30;

module.exports = (config) =>
  withPlugins(config, [
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: false,
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: ['photo'],
      },
    ],
    // Its `microphonePermission: false` would take the microphone from Listen too.
    ['expo-image-picker', { photosPermission, cameraPermission: false }],
    [
      'expo-share-intent',
      {
        // Also the Xcode target's name, so it cannot be the app's own.
        iosShareExtensionName: 'Save to Starkept',
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: MOST_FILES,
          NSExtensionActivationSupportsMovieWithMaxCount: MOST_FILES,
          NSExtensionActivationSupportsFileWithMaxCount: MOST_FILES,
        },
        androidIntentFilters: ['*/*'],
        androidMultiIntentFilters: ['*/*'],
        // It would only add settings for a hosted build service.
        disableExperimental: true,
      },
    ],
  ]);

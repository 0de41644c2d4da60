const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const SHORTCUTS = { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' };

const withLiveActivities = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSSupportsLiveActivities = true;
    return mod;
  });

/** The shortcuts are in modules/hands-free, but the launcher looks for them on the main activity. */
const withShortcuts = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const others = (activity['meta-data'] ?? []).filter(
      ({ $ }) => $['android:name'] !== SHORTCUTS['android:name'],
    );
    activity['meta-data'] = [...others, { $: SHORTCUTS }];
    return mod;
  });

module.exports = (config) => withShortcuts(withLiveActivities(config));

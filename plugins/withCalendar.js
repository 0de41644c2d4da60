const {
  AndroidConfig,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

/** Notifications are local, and only Android runs a task for them. */
function withoutPushOrFetch(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.UIBackgroundModes &&= mod.modResults.UIBackgroundModes.filter(
      (mode) => mode !== 'fetch',
    );
    return mod;
  });
}

module.exports = (config) =>
  withPlugins(config, [
    // First, so that its mods run after those that it corrects.
    withoutPushOrFetch,
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: '#9D65FF' }],
    [
      'expo-calendar',
      {
        calendarPermission:
          'If you turn mirroring on, Starkept copies your reminders and events to a calendar of its own.',
        remindersPermission: false,
      },
    ],
    [AndroidConfig.Permissions.withPermissions, ['android.permission.SCHEDULE_EXACT_ALARM']],
  ]);

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'ListenWidgets',
  displayName: 'Starkept',
  bundleIdentifier: '.widgets',
  deploymentTarget: '18.0',
  colors: { $accent: '#00F0FF', $widgetBackground: '#08080C' },
  entitlements: { 'com.apple.security.application-groups': ['group.app.starkept'] },
};

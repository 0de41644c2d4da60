/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'broadcast-upload',
  name: 'Broadcast',
  displayName: 'Starkept',
  bundleIdentifier: '.broadcast',
  deploymentTarget: '18.0',
  entitlements: { 'com.apple.security.application-groups': ['group.app.starkept'] },
};

const {
  AndroidConfig,
  withGradleProperties,
  withProjectBuildGradle,
} = require('expo/config-plugins');

// React Native's own Kotlin compiler is too old to read ML Kit's Prompt library.
const KOTLIN_VERSION = '2.2.21';

module.exports = function withIntelligence(config) {
  config = withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'android.kotlinVersion',
      KOTLIN_VERSION,
    );
    return mod;
  });
  // Expo's template does not pass that property on to the compiler.
  return withProjectBuildGradle(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(
      /(?<=classpath\(['"]org\.jetbrains\.kotlin:kotlin-gradle-plugin)(?=['"]\))/,
      `:${KOTLIN_VERSION}`,
    );
    return mod;
  });
};

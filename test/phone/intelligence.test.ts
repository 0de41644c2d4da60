import { expect, test } from 'vitest';
import { read } from './support/prebuilt';
import { findSources, readSource } from './support/project';

test('Gradle’s properties and its compiler agree on a Kotlin that can read ML Kit', () => {
  expect(read('android/gradle.properties')).toContain('android.kotlinVersion=2.2.21');
  expect(read('android/build.gradle')).toContain('kotlin-gradle-plugin:2.2.21');
});

test('every Apple model session is given the on-device model', () => {
  const swift = findSources(['modules', 'app-intents', 'targets'], /\.swift$/)
    .map(readSource)
    .join('\n');
  const models = [...swift.matchAll(/LanguageModelSession\(\s*([^,)]*)/g)].map(
    ([, first]) => first,
  );
  expect(new Set(models)).toEqual(new Set(['model: SystemLanguageModel.default']));
});

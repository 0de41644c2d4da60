import { basename } from 'node:path';
import { describe, expect, test } from 'vitest';
import { findSources, readSource } from './support/project';

const PROJECTS = findSources(['modules'], /android\/build\.gradle$/).map((path) =>
  path.replace('/build.gradle', ''),
);

const captured = (text, pattern) => [...text.matchAll(pattern)].map(([, first]) => first);
const textOf = (folders, pattern) => findSources(folders, pattern).map(readSource).join('\n');

describe('a release build', () => {
  const rules = PROJECTS.flatMap((project) =>
    captured(readSource(`${project}/build.gradle`), /consumerProguardFiles '(.+)'/g).flatMap(
      (name) => readSource(`${project}/${name}`).split('\n'),
    ),
  );

  test.each([
    ['the conversion of options, which opens the index', 'expo.modules.kotlin.** { *; }'],
    ['the names behind error codes', '* extends expo.modules.kotlin.exception.CodedException'],
    [
      'the parts of ML Kit',
      '* implements com.google.firebase.components.ComponentRegistrar { public <init>(); }',
    ],
  ])('keeps %s', (_, classes) => {
    expect(rules).toContain(`-keep class ${classes}`);
  });
});

test('each module has the resources that it names', () => {
  const named = PROJECTS.flatMap((project) => {
    const text = textOf([project], /\.(kt|xml)$/);
    const defined = [
      ...captured(text, /<string name="(\w+)"/g).map((name) => `string/${name}`),
      ...findSources([project], /drawable\/.+/).map((path) => `drawable/${basename(path, '.xml')}`),
    ];
    return captured(text, /(?:"@|(?<![\w.])R\.)((?:string|drawable)[./]\w+)/g).map((name) => ({
      name,
      exists: defined.includes(name.replace('.', '/')),
    }));
  });
  expect(named).not.toEqual([]);
  expect(named.filter(({ exists }) => !exists)).toEqual([]);
});

test('each class that a manifest or a shortcut names exists', () => {
  const named = captured(textOf(PROJECTS, /\.xml$/), /"(app\.starkept\.[a-z]+\.[A-Z]\w+)"/g);
  const declared = findSources(PROJECTS, /\.kt$/)
    .map(readSource)
    .flatMap((source) =>
      captured(source, /^class (\w+)/gm).map(
        (name) => `${captured(source, /^package (.+)/g)}.${name}`,
      ),
    );
  expect(named).not.toEqual([]);
  expect(declared).toEqual(expect.arrayContaining(named));
});

test('the app may see the system app that runs Gemini Nano', () => {
  expect(textOf(PROJECTS, /AndroidManifest\.xml$/)).toMatch(
    /<queries>\s*<package android:name="com\.google\.android\.aicore"/,
  );
});

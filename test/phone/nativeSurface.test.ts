import ts from 'typescript';
import { describe, expect, test } from 'vitest';
import { findSources, readSource } from './support/project';

const PLATFORMS = { apple: ['ios', /\.swift$/], android: ['android', /\.kt$/] };

const isOn = (platform) => (member) => {
  const tag = ts.getJSDocTags(member).find(({ tagName }) => tagName.text === 'platform');
  return !tag || tag.comment.startsWith(platform);
};

/** What a module's native.ts promises. The compiler holds the rest of its TypeScript to that. */
function promisedBy(path, platform) {
  const { statements } = ts.createSourceFile(path, readSource(path), ts.ScriptTarget.Latest, true);
  const declared = statements.find(ts.isClassDeclaration);
  const [events] = declared.heritageClauses[0].types[0].typeArguments ?? [];
  const named = statements.find(({ name }) => name && name.text === events?.typeName?.text);
  const eventMembers = events ? (named?.type ?? named ?? events).members : [];
  return {
    events: eventMembers.filter(isOn(platform)).map(({ name }) => name.text),
    members: declared.members.filter(isOn(platform)).map((member) => {
      if (!ts.isMethodDeclaration(member)) return `Constant ${member.name.text}`;
      const kind = member.type.getText().startsWith('Promise<') ? 'AsyncFunction' : 'Function';
      return `${kind} ${member.name.text}`;
    }),
  };
}

const definedIn = (source) => ({
  events: [...source.matchAll(/\bEvents\(([^)]*)\)/g)].flatMap(([, list]) => list.match(/\w+/g)),
  members: [
    ...source.matchAll(/\b(AsyncFunction|Function|Constant|Property)(?:<.*?>)?\(\s*"(\w+)"/g),
  ].map(([, kind, name]) => `${kind === 'Property' ? 'Constant' : kind} ${name}`),
});

const LOADS_A_MODULE = /require(?:Optional)?NativeModule<\w+>\(\s*'(\w+)'/;
const SURFACES = findSources(['modules', 'src'], /\.tsx?$/).filter((path) =>
  /require(Optional)?NativeModule\b/.test(readSource(path)),
);

describe.each(SURFACES)('%s', (path) => {
  const folder = path.split('/').slice(0, 2).join('/');
  const config = JSON.parse(readSource(`${folder}/expo-module.config.json`));
  const [, name] = LOADS_A_MODULE.exec(readSource(path));

  test.each(config.platforms)('declares just what its %s module defines', (linkedAs) => {
    const [platform, extension] = PLATFORMS[linkedAs];
    const sources = findSources([folder], extension).map(readSource);
    const source = sources.find((each) => each.includes(`Name("${name}")`));
    expect(source, `a module named ${name}`).toBeDefined();

    const registered = config[linkedAs].modules.map((each) => each.split('.').at(-1));
    expect(registered).toContain(/class (\w+)\s*: Module\b/.exec(source)[1]);

    const [promised, defined] = [promisedBy(path, platform), definedIn(source)];
    expect(new Set(defined.members)).toEqual(new Set(promised.members));
    expect(new Set(defined.events)).toEqual(new Set(promised.events));

    const sent = [...sources.join().matchAll(/(?:sendEvent\(|emit\(event:)\s*"(\w+)"/g)].map(
      ([, event]) => event,
    );
    expect(defined.events).toEqual(expect.arrayContaining(sent));
  });
});

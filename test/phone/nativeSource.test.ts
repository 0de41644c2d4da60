import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { expect, test } from 'vitest';
import { findSources, readSource } from './support/project';

registerDynamicLanguage({ kotlin, swift });

const SOURCES = findSources(['modules', 'app-intents', 'targets'], /\.(swift|kt)$/);

/** The parser mends a fault by skipping text (ERROR) or by inventing an empty token. */
function syntaxFaults(node) {
  const { start, end } = node.range();
  const isInvented = node.isLeaf() && start.index === end.index && /^[)\]}]$/.test(node.kind());
  if (node.kind() === 'ERROR' || isInvented)
    return [`line ${start.line + 1}: ${node.text().slice(0, 80)}`];
  return node.children().flatMap(syntaxFaults);
}

// The Swift grammar wrongly rejects `await` in some conditions.
const faultsIn = (language, source) =>
  syntaxFaults(parse(language, source.replace(/\bawait /g, '')).root());

test.each([
  ['swift', 'func broken( {\n'],
  ['swift', 'struct Open {\n  func f() {}\n'],
  ['kotlin', 'fun broken( {\n'],
  ['kotlin', 'class Open {\n  fun f() {}\n'],
])('the %s parser notices %j', (language, source) => {
  expect(faultsIn(language, source)).not.toEqual([]);
});

test.each(SOURCES)('%s parses', (path) => {
  expect(faultsIn(path.endsWith('.kt') ? 'kotlin' : 'swift', readSource(path))).toEqual([]);
});

const SWIFT = SOURCES.filter((path) => path.endsWith('.swift'));
const INHERITED_FROM_MODULE = ['appContext', 'emit'];

test('Swift declares each member that it reaches through self', () => {
  const undeclared = SWIFT.flatMap((path) => {
    const source = readSource(path).replaceAll('`', '');
    return [...source.matchAll(/\bself\??\.(\w+)/g)]
      .filter(([, name]) => !INHERITED_FROM_MODULE.includes(name))
      .filter(([, name]) => !new RegExp(`\\b(func|let|var) ${name}\\b`).test(source))
      .map(([use]) => `${path}: ${use}`);
  });
  expect(undeclared).toEqual([]);
});

test('Swift avoids sendEvent, which also reaches other modules with an event of that name', () => {
  expect(SWIFT.filter((path) => readSource(path).includes('sendEvent('))).toEqual([]);
});

test('nothing names Apple’s cloud model', () => {
  expect(SOURCES.filter((path) => readSource(path).includes('PrivateCloudCompute'))).toEqual([]);
});

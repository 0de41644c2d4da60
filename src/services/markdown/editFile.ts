import { isEqual } from 'es-toolkit/predicate';
import type { NoteEdit } from '@/types/library';
import { changeHead, lineEndOf, splitFile } from './frontMatter';
import { asBody, withUnixLineEnds } from './noteFile';

const linesOf = (text: string): string[] => text.match(/[^\r\n]*(?:\r\n?|\n)|[^\r\n]+/g) ?? [];

/** Gives edited text the line ends of the original, line by line where they were mixed. */
export function restoreLineEnds(original: string, edited: string, fallback = '\n'): string {
  const usual = lineEndOf(original) ?? fallback;
  if (usual === '\n' && !original.includes('\r')) return edited;
  const before = linesOf(original);
  const after = linesOf(edited);
  let tail = '';
  while (before.length > 0 && withUnixLineEnds(before.at(-1) ?? '') === after.at(-1)) {
    tail = before.pop() + tail;
    after.pop();
  }
  const spellings = new Map<string, string[]>();
  for (const line of before.reverse()) {
    const key = withUnixLineEnds(line);
    if (!spellings.get(key)?.push(line)) spellings.set(key, [line]);
  }
  return (
    after.map((line) => spellings.get(line)?.pop() ?? line.replace('\n', usual)).join('') + tail
  );
}

/** The file's text after an edit. Whatever the edit does not touch stays byte for byte. */
export function applyEdit(text: string, { body, fields = {} }: NoteEdit): string {
  const file = splitFile(text);
  const changes = Object.entries(fields).filter(
    ([key, value]) => !isEqual(file.fields[key], value),
  );
  let head = changes.length > 0 ? changeHead(file.head, Object.fromEntries(changes)) : file.head;
  const oldBody = text.slice(file.head.length);
  if (body === undefined) return head + oldBody;
  const lineEnd = lineEndOf(head) ?? '\n';
  if (body && /[^\r\n\uFEFF]$/.test(head)) head += lineEnd;
  return head + restoreLineEnds(oldBody, asBody(body), lineEnd);
}

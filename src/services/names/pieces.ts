import { cutAtBreaks } from '../text/cut';
import { plainText } from '../text/plainText';

/** Tagging takes about 30 ms for each 1,000 characters on a phone, and the screen waits for it. */
const LONGEST_PIECE = 600;
const SHORTEST_PIECE = 250;
const CODE_BLOCK = /^(```|~~~)[^]*?(?:^\1|(?![^]))/gm;
const CODE_OR_ADDRESS = /`[^`\n]*`|\b(?:https?:\/\/|www\.)[^\s)]+/g;

export function cutIntoPieces(body: string): string[] {
  const prose = body.replace(CODE_BLOCK, '');
  return cutAtBreaks(prose, SHORTEST_PIECE, LONGEST_PIECE).map(({ start, end }) =>
    prose.slice(start, end),
  );
}

/** Lines stay apart, so that a heading never runs into the name below it. */
export const proseOf = (piece: string) =>
  piece.replace(CODE_OR_ADDRESS, '').split('\n').map(plainText).filter(Boolean).join('\n');

/** FNV-1a. */
export function hashOf(text: string): number {
  let hash = 0x811c9dc5 | 0;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x1000193);
  return hash;
}

import { format } from 'date-fns/format';
import { clip } from '../text/plainText';

const TITLE_LENGTH = 80;

/** Cut between words when it is too long for a row. */
export function shortTitle(text: string): string {
  const start = clip(text, TITLE_LENGTH);
  return start === text ? text : `${start.replace(/[\s,;:]+\S*$/, '')}…`;
}

export const datedTitle = (noun: string, time: number) =>
  `${noun} ${format(time, 'd MMM yyyy, HH:mm')}`;

export const inParagraphs = (...parts: string[]) => parts.filter(Boolean).join('\n\n');

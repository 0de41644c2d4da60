import type { TextRange } from '@/types/note';

const BREAKS = ['\n#', '\n\n', '\n', '. ', '。', '? ', '! ', ', ', '，', ' '];

/** Cuts at the strongest break in reach, so that an edit moves few cuts. */
export function cutAtBreaks(text: string, shortest: number, longest: number): TextRange[] {
  const ranges: TextRange[] = [];
  for (let start = 0; start < text.length;) {
    let end = Math.min(start + longest, text.length);
    if (end < text.length) {
      const reach = text.slice(start + shortest, end);
      const mark = BREAKS.find((each) => reach.includes(each));
      if (mark) end = start + shortest + reach.lastIndexOf(mark) + 1;
      else if (/[\ud800-\udbff]$/.test(reach)) end--;
    }
    ranges.push({ start, end });
    start = end;
  }
  return ranges;
}

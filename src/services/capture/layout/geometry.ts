import { sumBy } from 'es-toolkit/math';
import type { Box, TextLine } from '@/types/capture';

export const heightOf = ({ top, bottom }: Box) => Math.max(1, bottom - top);

export const widthOf = ({ left, right }: Box) => Math.max(1, right - left);

export const letterWidth = (line: TextLine) => widthOf(line) / line.text.length;

/** A box grows by a quarter when its text has a "g" in it, so the letters' width counts too. */
export const typeSize = (line: TextLine) => Math.sqrt(heightOf(line) * letterWidth(line));

/** How many times larger one line's type is than the other's. */
export const sizeRatio = (a: TextLine, b: TextLine) =>
  Math.max(typeSize(a) / typeSize(b), typeSize(b) / typeSize(a));

export const boxAround = (boxes: Box[]): Box => ({
  left: Math.min(...boxes.map(({ left }) => left)),
  top: Math.min(...boxes.map(({ top }) => top)),
  right: Math.max(...boxes.map(({ right }) => right)),
  bottom: Math.max(...boxes.map(({ bottom }) => bottom)),
});

/** Cuts a list between each pair of neighbours that do not belong together. */
export function runsOf<Item>(items: Item[], belong: (before: Item, item: Item) => boolean) {
  const runs: [Item, ...Item[]][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    const before = run?.at(-1);
    if (run && before && belong(before, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

const areLevel = (a: Box, b: Box) =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(heightOf(a), heightOf(b)) / 2;

/** Lines that stand side by side, top to bottom and left to right. */
export const rowsOf = (lines: TextLine[]) =>
  runsOf(
    [...lines].sort((a, b) => a.top + a.bottom - b.top - b.bottom),
    areLevel,
  ).map((row) => row.sort((a, b) => a.left - b.left));

/** Recognisers split a line at a wide space or a change of colour. */
export const mendSplitLines = (lines: TextLine[]): TextLine[] =>
  rowsOf(lines)
    .flatMap((row) => runsOf(row, (a, b) => b.left - a.right < Math.min(heightOf(a), heightOf(b))))
    .map((pieces) => ({
      ...boxAround(pieces),
      text: pieces.map(({ text }) => text).join(' '),
      confidence: sumBy(pieces, ({ confidence }) => confidence) / pieces.length,
    }));

const EDGES = { across: ['left', 'right'], down: ['top', 'bottom'] } as const;

/** Groups of lines with clear space between them, each with the width of the space before it. */
export function slice(lines: TextLine[], direction: keyof typeof EDGES) {
  const [start, end] = EDGES[direction];
  const slices: { gap: number; lines: TextLine[] }[] = [];
  let reach = -Infinity;
  for (const line of [...lines].sort((a, b) => a[start] - b[start])) {
    if (line[start] <= reach) slices.at(-1)?.lines.push(line);
    else slices.push({ gap: slices.length > 0 ? line[start] - reach : 0, lines: [line] });
    reach = Math.max(reach, line[end]);
  }
  return slices;
}

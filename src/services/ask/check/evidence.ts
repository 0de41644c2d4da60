import { maxBy } from 'es-toolkit/array';
import type { ModelPassage } from '@/types/intelligence';
import { fitOf, stemsIn, type Stems } from './grounds';
import { spokenLines } from './speakers';

/** In characters. A small model compares a few sentences better than a page. */
const ROOM = 450;
/** Sentences that hold a missing word may overrun it by this much. */
const OVERRUN = 300;
const NEIGHBOURS = [-1, 1, -2, 2];
/** Among sentences that add as much, the one that says most in all comes first. */
const TIE_BREAK = 0.01;

const beyond = ({ added, repeated }: Stems, held: Set<string>): Stems => ({
  added: added.filter((stem) => !held.has(stem)),
  repeated: repeated.filter((stem) => !held.has(stem)),
});

/** A passage cut down to the sentences that hold these stems between them, and their neighbours. */
export function evidenceIn(passage: ModelPassage, stems: Stems): ModelPassage {
  const lines = spokenLines(passage)
    .filter(({ sentence }, _, all) => sentence !== passage.title || all.length === 1)
    .map((line, place) => ({
      ...line,
      place,
      held: stemsIn(line.sentence),
    }));
  const kept = new Set<(typeof lines)[number]>();
  let [room, missing] = [ROOM, beyond(stems, stemsIn(passage.title))];
  while (room > -OVERRUN) {
    const best = maxBy(lines, ({ held }) => fitOf(missing, held) + TIE_BREAK * fitOf(stems, held));
    if (!best || (kept.size > 0 && fitOf(missing, best.held) === 0)) break;
    kept.add(best);
    room -= best.sentence.length;
    missing = beyond(missing, best.held);
  }
  const around = NEIGHBOURS.flatMap((step) =>
    [...kept].flatMap(({ place }) => lines[place + step] ?? []),
  );
  for (const line of around) {
    if (kept.has(line) || line.sentence.length > room) continue;
    kept.add(line);
    room -= line.sentence.length;
  }
  const text = lines
    .filter((line) => kept.has(line))
    .map(({ label, sentence }, at, all) => (label === all[at - 1]?.label ? '' : label) + sentence);
  return { ...passage, text: text.join('\n') };
}

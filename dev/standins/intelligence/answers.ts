import { orderBy } from 'es-toolkit/array';
import type { Claim, Doubt, Likeness, ModelPassage } from '@/types/intelligence';
import { sentencesOf, stemsOf } from './words';

/** The sentence closest to the question, from a passage that has at least half of its words. */
export function pickAnswer(question: string, passages: ModelPassage[]): Claim[] {
  const asked = stemsOf(question);
  function shareIn(text: string) {
    const stems = stemsOf(text);
    return [...asked].filter((stem) => stems.has(stem)).length / Math.max(1, asked.size);
  }

  const candidates = passages.flatMap(({ title, text }, place) => {
    const passageShare = shareIn(`${title} ${text}`);
    if (passageShare < 0.5) return [];
    return sentencesOf(text).map((sentence) => ({
      claim: { text: sentence, passages: [place] },
      tellsMore: Number([...stemsOf(sentence)].some((stem) => !asked.has(stem))),
      score: passageShare + shareIn(`${title} ${sentence}`),
      earliness: -place,
      ownShare: sentence === title ? -1 : shareIn(sentence),
    }));
  });
  return orderBy(candidates, ['tellsMore', 'score', 'earliness', 'ownShare'], ['desc'])
    .slice(0, 1)
    .map(({ claim }) => claim);
}

/** It knows no synonyms, so it goes by how much of the question is lacking. */
export const likenessOf = ({ question, lacking }: Doubt): Likeness =>
  stemsOf(lacking.join(' ')).size > stemsOf(question).size / 2 ? 'different' : 'same';

import { sortBy } from 'es-toolkit/array';
import type { Finding, TranscriptLine, WindowSummary } from '@/types/intelligence';
import { sentencesOf, stemsOf } from './words';

const DECISION = /\b(decided|agreed|decision is|settled on|go with|going with)\b/i;
const ACTION = /\b(?:I|([A-Z][a-z]+))(?:['’]ll| will| needs? to| has to)\b|\b[Cc]an you\b/;
const NOT_AN_OWNER = /^(We|You|They|He|She|It|That|This|There)$/;
const DUE =
  /\b(?:(?:by|before|on) (?:next |the end of (?:the )?)?(?:\w+day|week|month)|(?:by )?tomorrow|next week)\b/i;
const KEY_POINTS = 3;

function findCued(text: string, line: number, speaker: string): Finding | null {
  if (DECISION.test(text)) return { type: 'decision', text, line };
  const [cue, named] = ACTION.exec(text) ?? [];
  if (!cue) return null;
  const owner = /^I\b/.test(cue) ? speaker : named?.replace(NOT_AN_OWNER, '');
  return { type: 'action', text, line, owner: owner || undefined, due: DUE.exec(text)?.[0] };
}

/** The first few of these sentences, under the opening words of the first. */
export function pickOpening(sentences: string[]) {
  const title =
    sentences[0]
      ?.split(/[,.!?:]\s|[.!?]$/)[0]
      ?.split(' ')
      .slice(0, 7)
      .join(' ') ?? '';
  return { title, summary: sentences.slice(0, KEY_POINTS).join(' ') };
}

/** Decisions and actions by cue phrases, and the fullest other sentences as key points. */
export function pickSummary(transcript: TranscriptLine[]): WindowSummary {
  const all = transcript.flatMap(({ speaker, text }, line) =>
    sentencesOf(text).map(
      (sentence): Finding =>
        findCued(sentence, line, speaker) ?? { type: 'keyPoint', text: sentence, line },
    ),
  );
  const others = all.filter(({ type, text }) => type === 'keyPoint' && stemsOf(text).size >= 4);
  const keyPoints = sortBy(others, [({ text }) => -stemsOf(text).size]).slice(0, KEY_POINTS);
  const findings = all.filter((found) => found.type !== 'keyPoint' || keyPoints.includes(found));
  return { ...pickOpening(findings.map(({ text }) => text)), findings };
}

// A small model words a decision or a task well, and is a poor judge of what is one: it lists ideas
// as decisions, makes up tasks and overlooks those that were handed out. So the talk decides.
import type { CheckedFinding } from './check';
import { accepts, CUES, volunteers, type Cue } from './cues';
import { isEnglish, termsOf } from './terms';
import type { Line, Window } from './windows';
import type { Remark } from './worksheet';

const MOST_REMARKS = 12;

const isFirm = (cue: Cue) => cue === 'firm' || cue === 'firmAtClose';

/** The place of the line that makes a finding a decision or a task, or -1. */
function groundsOf({ type, startMs }: CheckedFinding, window: Window): number {
  if (type === 'keyPoint') return -1;
  // A very long utterance is several lines with one moment.
  const namingAt = (place: number) =>
    window[place]?.segments.find((said) => said.startMs === startMs);
  return window.findIndex(({ text }, place) => {
    const naming = namingAt(place);
    if (naming) return CUES[type](naming.text) || isFirm(CUES[type](text));
    if (type === 'action') return namingAt(place - 1) && volunteers(text);
    return (namingAt(place - 1) || namingAt(place - 2)) && accepts(text);
  });
}

/** A decision that nobody settled becomes a key point, and a task that nobody took on is dropped. */
export function weighFindings(findings: CheckedFinding[], window: Window, language: string) {
  if (!isEnglish(language)) return findings;
  return findings.flatMap((finding): CheckedFinding | [] => {
    const { type, text, startMs } = finding;
    if (type === 'keyPoint' || groundsOf(finding, window) >= 0) return finding;
    return type === 'decision' ? { type: 'keyPoint', text: `Discussed: ${text}`, startMs } : [];
  });
}

/** The lines that plainly hold a decision or a task, and that no finding accounts for. */
export function overlookedIn(window: Window, findings: CheckedFinding[], language: string) {
  if (!isEnglish(language)) return [];
  const accountedFor = findings.map((finding) => groundsOf(finding, window));
  const remarks = window.flatMap(({ id, text }, place): Remark | [] => {
    if (accountedFor.includes(place)) return [];
    if (CUES.decision(text) === 'firm') return { id, type: 'decision', isOnlyAtClose: false };
    const cue = CUES.action(text);
    return isFirm(cue) ? { id, type: 'action', isOnlyAtClose: cue === 'firmAtClose' } : [];
  });
  // The last word counts most.
  return remarks.slice(-MOST_REMARKS);
}

/** When the words that make a line a decision or a task were said. */
export function momentOf(segments: Line['segments'], type: Remark['type']): number {
  return (segments.find(({ text }) => isFirm(CUES[type](text))) ?? segments[0])?.startMs ?? 0;
}

/** "Go with that" and "Put it here" tell a reader nothing. A task's verb is not its subject. */
export const namesASubject = ({ type, text }: CheckedFinding) =>
  termsOf(text, 'en').size > (type === 'action' ? 1 : 0);

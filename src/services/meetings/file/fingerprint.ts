/** A short, stable digest (FNV-1a). Files hold these, so it can never change. */
export function fingerprint(text: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(36);
}

const PART_LETTERS = {
  title: 't',
  summary: 's',
  keyPoints: 'k',
  decisions: 'd',
  actions: 'a',
  gaps: 'g',
};

type WrittenPart = keyof typeof PART_LETTERS;

/** The opening that the marks of one part and moment share. */
export const markPrefix = (part: WrittenPart, startMs: number | null) =>
  `${PART_LETTERS[part]}${startMs ?? 0}x`;

/** How `Meeting.written` records that the app wrote these words. */
export const writtenMark = (part: WrittenPart, words: string, startMs: number | null = null) =>
  markPrefix(part, startMs) + fingerprint(words);

export const isMarkOf = (part: WrittenPart, mark: string) => mark.startsWith(PART_LETTERS[part]);

export const ASK = {
  bubbleRadius: 18,
  /** The corner that points at who spoke. */
  tailRadius: 4,
  answerEdge: 3,
  bubbleWidth: '86%',
  citation: 18,
  /** About five lines of a dictation stay in view. */
  dictatedCharacters: 150,
  inputButton: 40,
} as const;

import type { Span } from '@/types/listen';
import type { TranscriptSegment } from '@/types/meeting';
import { coalesce } from '../serial';
import { readSpan } from './chunks';
import type { ListenParts } from './parts';
import type { PhraseCutter } from './phraseCutter';
import { NOT_HEARD, type Vocabulary } from './recognition';

/** The phrase being spoken is recognised again whenever it has grown by this much. */
const PROVISIONAL_STEP_MS = 1500;
/** After this a phrase waits for the app to come to the front again, or for Stop. */
const MOST_TRIES = 3;
const RECENT_PHRASES = 4;

interface Waiting extends Span {
  tries: number;
  /** Its place among all the recording's phrases. */
  place: number;
}

/** Recognises a recording's phrases as they are cut, reading each from the saved audio. */
export function createLiveTranscript(
  { core, device, speech, names, recognition, liveText, viewers, notices }: ListenParts,
  folder: string,
  cutter: PhraseCutter,
) {
  let waiting: Waiting[] = [];
  const phrases: Span[] = [];
  let vocabulary: Vocabulary | null = null;
  let previewed: Span = { startMs: 0, endMs: 0 };
  let lastSpeechMs = 0;
  let isOver = false;
  const inFront = () => device.lifecycle.getState().inFront;

  /** Null when the recording ended or its language changed meanwhile. */
  async function hear(urgency: 'live' | 'backlog', span: Span, wanted: Vocabulary) {
    const heard = await readSpan(device.files, folder, span)
      .then((samples) => recognition.hear(urgency, samples, wanted))
      .catch(() => NOT_HEARD);
    return isOver || wanted.language !== vocabulary?.language ? null : heard;
  }

  /** A line that follows another with no pause is the same speaker's. */
  function toLine({ startMs, endMs }: Span, text: string): TranscriptSegment {
    const { lines, provisional } = liveText.getState();
    const before = lines.at(-1)?.endMs === startMs ? lines.at(-1) : null;
    const speaker = (provisional?.startMs === startMs ? provisional : before)?.speaker ?? '';
    return { startMs, endMs, text, speaker };
  }

  async function settle(phrase: Waiting, wanted: Vocabulary) {
    const heard = await hear(phrase.tries++ === 0 ? 'live' : 'backlog', phrase, wanted);
    if (!heard || !waiting.includes(phrase)) return;
    if (heard.isWhole) accept(phrase, heard.text);
    else if (phrase.tries >= MOST_TRIES) notices.raise('recogniserStalled');
  }

  function accept(phrase: Waiting, text: string) {
    notices.clear('recogniserStalled');
    waiting = waiting.filter((other) => other !== phrase);
    const { lines, provisional } = liveText.getState();
    const line = toLine(phrase, text);
    const at = lines.findLastIndex(({ startMs }) => startMs < line.startMs) + 1;
    if (line.text) lastSpeechMs = Math.max(lastSpeechMs, line.endMs);
    liveText.setState({
      lines: line.text ? [...lines.slice(0, at), line, ...lines.slice(at)] : lines,
      provisional: provisional && provisional.startMs >= line.endMs ? provisional : null,
    });
  }

  function dueForPreview() {
    const open = viewers.size > 0 && inFront() ? cutter.openPhrase() : null;
    const shownToMs = open?.startMs === previewed.startMs ? previewed.endMs : open?.startMs;
    return open && open.endMs - (shownToMs ?? 0) >= PROVISIONAL_STEP_MS ? open : null;
  }

  async function preview(open: Span, wanted: Vocabulary) {
    previewed = open;
    const heard = await hear('live', open, wanted);
    if (heard?.text) liveText.setState({ provisional: toLine(open, heard.text) });
  }

  const work = coalesce(async () => {
    while (vocabulary && !isOver && !recognition.isBarred) {
      // Catching up on older phrases never holds back what is being said.
      const fresh = waiting
        .slice(-RECENT_PHRASES)
        .find(({ tries, place }) => tries === 0 && place >= phrases.length - RECENT_PHRASES);
      const open = fresh ? null : dueForPreview();
      const next = fresh ?? waiting.find(({ tries }) => tries < (inFront() ? MOST_TRIES : 1));
      if (open) await preview(open, vocabulary);
      else if (next) await settle(next, vocabulary);
      else return;
    }
  });

  const prepare = coalesce(async () => {
    const language = speech.language.getState();
    const [usable, hints] = await Promise.all([speech.check(language), names.hints()]);
    if (language !== speech.language.getState()) return;
    vocabulary = usable.ok ? { language, hints } : null;
    for (const phrase of waiting) phrase.tries = 0;
    void work();
  });

  function startOver() {
    vocabulary = null;
    waiting = phrases.map((span, place) => ({ ...span, place, tries: 0 }));
    liveText.setState({ lines: [], provisional: null });
    core.inBackground(prepare());
  }

  const subscriptions = [
    speech.changed.subscribe(() => core.inBackground(prepare())),
    speech.language.subscribe(startOver),
  ];

  return {
    prepare,
    add(closed: Span[]) {
      for (const span of closed) waiting.push({ ...span, place: phrases.push(span) - 1, tries: 0 });
      void work();
    },
    /** Sound that has not been recognised yet may be speech. */
    lastSpeechMs: () => Math.max(lastSpeechMs, waiting.at(-1)?.endMs ?? 0),
    /** All that has no line yet, up to `endMs`. Neighbours are joined, so the list stays short. */
    unheard(endMs: number): Span[] {
      const spans: Span[] = [];
      let lastPlace = NaN;
      const rest = { startMs: cutter.settledMs(), endMs, place: phrases.length };
      for (const { place, ...span } of [...waiting, rest]) {
        const { startMs } = (place === lastPlace + 1 && spans.pop()) || span;
        if (span.endMs > startMs) spans.push({ startMs, endMs: span.endMs });
        lastPlace = place;
      }
      return spans;
    },
    end() {
      isOver = true;
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}

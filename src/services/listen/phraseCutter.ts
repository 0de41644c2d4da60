import { SAMPLES_PER_MS, type Span } from '@/types/listen';
import { createLoudnessMeter, FRAME_MS, SMOOTHED_FRAMES } from './loudness';

export const LONGEST_PHRASE_MS = 8000;
/** 3 dB over the floor. Noise sent to the recogniser costs little, and speech left out is lost. */
const SOUND_RATIO = 2;
/** Steady noise flickers up to about here. */
const FLICKER_RATIO = 2.4;
const PAUSE_MS = 340;
/** A short phrase waits for a longer pause, because recognisers do better with context. */
const SHORT_PHRASE_MS = 3000;
const PAUSE_AFTER_SHORT_MS = 700;
/** Words begin and end more softly than the meter can tell. */
const LEAD_IN_MS = 360;
const TAIL_MS = 300;
/** A hole shorter than this is more likely a soft word than the end of a turn. */
const SHORTEST_HOLE_MS = 400;
const LOUD_VOICE_DB = 35;

interface OpenPhrase {
  startMs: number;
  lastSoundMs: number;
  lowestFloor: number;
  /** One for each frame, up to the present. */
  levels: number[];
}

/** How long ago the middle of the quietest 200 ms was, within the later half of a phrase. */
function sinceQuietest(levels: number[]) {
  let best = { frame: levels.length, level: Infinity };
  for (let frame = levels.length >> 1; frame < levels.length; frame++) {
    const half = SMOOTHED_FRAMES >> 1;
    const around = (levels[frame] ?? 0) + (levels[frame - SMOOTHED_FRAMES] ?? 0);
    const level = around + 4 * (levels[frame - half] ?? 0);
    if (level <= best.level) best = { frame: frame + 1 - SMOOTHED_FRAMES, level };
  }
  return (levels.length - best.frame) * FRAME_MS;
}

/**
 * Cuts audio into phrases at pauses, or at the quietest moment of a long one. It holds no audio,
 * and leaves out only what cannot be told from the room's steady noise, however quiet the room.
 */
export function createPhraseCutter(originMs = 0) {
  let sampleCount = 0;
  let nowMs = originMs;
  let lastEndMs = originMs;
  let ratio = 1;
  let closed: Span[] = [];
  // The floor is unknown at first, so the opening is taken for speech until it proves steady.
  let open: OpenPhrase | null = begin(originMs);

  function begin(startMs: number): OpenPhrase {
    return { startMs, lastSoundMs: nowMs, lowestFloor: Infinity, levels: [] };
  }

  function close({ startMs, levels, lowestFloor }: OpenPhrase, endMs: number) {
    open = null;
    if (Math.max(...levels) <= lowestFloor * FLICKER_RATIO) return;
    closed.push({ startMs, endMs });
    lastEndMs = endMs;
  }

  const measure = createLoudnessMeter((level, floor) => {
    nowMs += FRAME_MS;
    ratio = level / floor;
    if (ratio > SOUND_RATIO) {
      const startMs = nowMs - LEAD_IN_MS;
      open ??= begin(startMs - lastEndMs < SHORTEST_HOLE_MS ? lastEndMs : startMs);
      open.lastSoundMs = nowMs;
    }
    const phrase = open;
    if (!phrase) return;
    phrase.levels.push(level);
    if (floor < phrase.lowestFloor) phrase.lowestFloor = floor;

    const isShort = phrase.lastSoundMs - phrase.startMs < SHORT_PHRASE_MS;
    if (nowMs - phrase.lastSoundMs >= (isShort ? PAUSE_AFTER_SHORT_MS : PAUSE_MS)) {
      close(phrase, Math.max(phrase.lastSoundMs, phrase.startMs) + TAIL_MS);
    } else if (nowMs - phrase.startMs >= LONGEST_PHRASE_MS) {
      const restMs = sinceQuietest(phrase.levels);
      close(phrase, nowMs - restMs);
      open = {
        ...phrase,
        startMs: nowMs - restMs,
        levels: phrase.levels.slice(-restMs / FRAME_MS),
      };
    }
  });

  function takeClosed() {
    const phrases = closed;
    closed = [];
    return phrases;
  }

  return {
    /** Gives the phrases that these samples complete. */
    push(samples: Int16Array): Span[] {
      sampleCount += samples.length;
      measure(samples);
      return takeClosed();
    },
    finish(): Span[] {
      if (open) close(open, originMs + Math.floor(sampleCount / SAMPLES_PER_MS));
      return takeClosed();
    },
    /** What is being said now. */
    openPhrase: (): Span | null => open && { startMs: open.startMs, endMs: nowMs },
    /** No phrase still to come begins before this. */
    settledMs: () => open?.startMs ?? Math.max(lastEndMs, nowMs - LEAD_IN_MS - SHORTEST_HOLE_MS),
    /** The voice over the room's noise, from 0 to 1. */
    level: () => Math.min(1, (10 * Math.log10(ratio)) / LOUD_VOICE_DB),
  };
}

export type PhraseCutter = ReturnType<typeof createPhraseCutter>;

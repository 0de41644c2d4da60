import { SAMPLES_PER_MS } from '@/types/listen';
import { joinSamples } from './wav';

export const FRAME_MS = 20;
/** A level is the mean power of this many frames, which steadies noise but keeps syllables. */
export const SMOOTHED_FRAMES = 5;

const FRAME_SAMPLES = FRAME_MS * SAMPLES_PER_MS;
/** Subtracting the sample half a millisecond back passes speech, and drops hum and rumble. */
const LAG = 8;
/** Power needs no more than every fourth sample, and this loop is nearly all of Listen's work. */
const STRIDE = 4;
const READS_PER_LEVEL = (SMOOTHED_FRAMES * (FRAME_SAMPLES - LAG)) / STRIDE;
const FRAMES_PER_SECOND = 1000 / FRAME_MS;
/** Nobody talks this long without a dip to the room's noise. */
const FLOOR_SECONDS = 6;
/** The power of rounding to 16 bits, so that digital silence has a floor too. */
const LOWEST_FLOOR = 1;

/** Reports each frame's level, and the noise floor: the lowest level of the last few seconds. */
export function createLoudnessMeter(onFrame: (level: number, floor: number) => void) {
  const powers = new Array<number>(SMOOTHED_FRAMES).fill(0);
  const lows = new Array<number>(FLOOR_SECONDS).fill(Infinity);
  let leftOver: Int16Array = new Int16Array();
  let frame = 0;
  let powerSum = 0;
  let lowThisSecond = Infinity;
  let floor = Infinity;

  function addFrame(power: number) {
    if (frame === 0) powerSum = powers.fill(power).length * power;
    powerSum += power - (powers[frame % SMOOTHED_FRAMES] ?? 0);
    powers[frame % SMOOTHED_FRAMES] = power;
    const level = Math.max(powerSum / READS_PER_LEVEL, LOWEST_FLOOR);
    if (level < lowThisSecond) lowThisSecond = level;
    if (level < floor) floor = level;
    if (++frame % FRAMES_PER_SECOND === 0) {
      lows[(frame / FRAMES_PER_SECOND) % FLOOR_SECONDS] = lowThisSecond;
      floor = Math.min(...lows);
      lowThisSecond = Infinity;
    }
    onFrame(level, floor);
  }

  return function measure(arrived: Int16Array) {
    const samples = leftOver.length > 0 ? joinSamples([leftOver, arrived]) : arrived;
    let end = FRAME_SAMPLES;
    for (; end <= samples.length; end += FRAME_SAMPLES) addFrame(powerOf(samples, end));
    leftOver = samples.slice(end - FRAME_SAMPLES);
  };
}

function powerOf(samples: Int16Array, frameEnd: number) {
  let power = 0;
  for (let at = frameEnd - FRAME_SAMPLES + LAG; at < frameEnd; at += STRIDE) {
    const change = (samples[at] as number) - (samples[at - LAG] as number);
    power += change * change;
  }
  return power;
}

import { SAMPLES_PER_MS } from '@/types/listen';
import { markWords } from './voice';

/** What is said in dev/public/sample-meeting.ogg, which eSpeak NG spoke. */
const SCRIPT: [startMs: number, endMs: number, text: string][] = [
  [400, 3592, "Right, let's talk about prices for the Lisbon workshop."],
  [4992, 9339, 'Clay and kiln costs have doubled, and we have not touched the price in two years.'],
  [10739, 14152, 'The evening classes are full, with forty people on the waiting list.'],
  [15552, 18795, 'So we decided to raise prices by ten percent from April.'],
  [20195, 23057, 'Does that include the students who have already booked?'],
  [24457, 28613, 'No, no. We agreed that existing bookings keep the old price.'],
  [30013, 32318, 'I will update the booking page by Friday.'],
  [33718, 36742, 'Thanks. Priya will write to the waiting list tomorrow.'],
  [
    38142,
    43994,
    'One more thing. The second kiln needs a new thermostat, and the repair costs three hundred euros.',
  ],
  [45394, 48121, 'That is far cheaper than cancelling the Saturday class.'],
  [49521, 51905, 'Then we decided to repair the kiln this month.'],
  [53305, 56080, 'Good. Thanks everyone, see you next week.'],
];

/** Makes the decoded sample, in place, into speech that the stand-in recogniser understands. */
export function markSampleMeeting(sound: Int16Array) {
  for (const [startMs, endMs, text] of SCRIPT) {
    markWords(sound.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS), text);
  }
  return sound;
}

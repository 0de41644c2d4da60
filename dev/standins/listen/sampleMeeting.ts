import { SAMPLES_PER_MS } from '@/types/listen';
import { markWords } from './voice';

/** What is said in dev/public/sample-meeting.ogg, which eSpeak NG spoke. */
const SCRIPT: [startMs: number, endMs: number, text: string][] = [
  [400, 4331, "Let's talk about prices, starting with the pottery workshop in Lisbon."],
  [5731, 9510, 'Our costs have doubled, and we have not touched the price in two years.'],
  [10910, 14323, 'The evening classes are full, with forty people on the waiting list.'],
  [15723, 18966, 'So we decided to raise prices by ten percent from April.'],
  [20366, 23228, 'Does that include the students who have already booked?'],
  [24628, 28784, 'No, no. We agreed that existing bookings keep the old price.'],
  [30184, 32489, 'I will update the booking page by Friday.'],
  [33889, 36913, 'Thanks. Priya will write to the waiting list tomorrow.'],
  [
    38313,
    44165,
    'One more thing. The second kiln needs a new thermostat, and the repair costs three hundred euros.',
  ],
  [45565, 48292, 'That is far cheaper than cancelling the Saturday class.'],
  [49692, 52076, 'Then we decided to repair the kiln this month.'],
  [53476, 56251, 'Good. Thanks everyone, see you next week.'],
];

/** Makes the decoded sample, in place, into speech that the stand-in recogniser understands. */
export function markSampleMeeting(sound: Int16Array) {
  for (const [startMs, endMs, text] of SCRIPT) {
    markWords(sound.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS), text);
  }
  return sound;
}

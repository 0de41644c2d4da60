import { encodeWav, joinSamples } from '@/services/listen/wav';
import { mediaFolderOf } from '@/services/notes/media';
import { SAMPLES_PER_MS } from '@/types/listen';
import type { TranscriptSegment } from '@/types/meeting';
import { silence, speak } from '../standins/listen/voice';
import type { Sampler } from './sampler';

const PAUSE_MS = 600;

interface SampleMeeting {
  id: string;
  title: string;
  when: [daysAgo: number, time: `${number}:${number}`];
  /** Its audio has been deleted. */
  isSilent?: boolean;
  jotting?: string;
  talk: [speaker: string, text: string][];
}

// prettier-ignore
const MEETINGS: SampleMeeting[] = [
  {
    id: 'sample-offsite-planning',
    title: 'Offsite planning',
    when: [9, '14:00'],
    isSilent: true,
    talk: [
      ['Maya', 'Eleven of the twelve people can travel in the second week of May.'],
      ['Tom', 'Then we decided to hold the offsite in Madrid.'],
      ['Daniel', 'Hotels there cost twice as much that week because of a trade fair.'],
      ['Maya', 'Good point.'],
      ['Tom', 'We decided to hold the offsite in Lisbon instead.'],
      ['Daniel', 'I will collect everyone’s passport details by Thursday.'],
    ],
  },
  {
    id: 'sample-cell-biology-4',
    title: 'Cell biology, lecture 4',
    when: [4, '15:00'],
    jotting: 'Draw the four phases before the exam',
    talk: [
      ['', 'Mitosis divides one cell into two daughter cells with identical chromosomes.'],
      ['', 'Its four phases are called prophase, metaphase, anaphase and telophase.'],
      ['', 'Any questions so far?'],
      ['', 'A checkpoint stops the division until every chromosome is attached to the spindle.'],
      ['', 'You need to read chapter twelve by Monday.'],
    ],
  },
  {
    id: 'sample-pricing-review',
    title: 'Pricing review',
    when: [0, '10:00'],
    jotting: 'Ask about a student discount',
    talk: [
      ['Tom', 'Okay, shall we start?'],
      ['Maya', 'Support costs doubled and we have not touched the price in two years.'],
      ['Tom', 'And the others?'],
      ['Maya', 'Both of our rivals raised their prices last year and lost very few customers.'],
      ['Tom', 'So we decided to raise prices eight percent from March first.'],
      ['Maya', 'I will draft the customer email about the new prices by Friday.'],
      ['Tom', 'Most people never find the yearly plan, because the plans page hides it.'],
      ['Maya', 'Then we agreed to show the yearly plan at the top.'],
      ['Tom', 'I will update the plans page before the change.'],
      ['Maya', 'One more thing.'],
      ['Maya', 'We need to book a room for the Lisbon offsite.'],
      ['Tom', 'Good. Thanks, Maya.'],
    ],
  },
];

function record(talk: SampleMeeting['talk']) {
  const transcript: TranscriptSegment[] = [];
  const sounds = talk.flatMap(([speaker, text]) => {
    const sound = speak(text);
    const startMs = (transcript.at(-1)?.endMs ?? 0) + PAUSE_MS;
    transcript.push({ startMs, endMs: startMs + sound.length / SAMPLES_PER_MS, speaker, text });
    return [silence(PAUSE_MS), sound];
  });
  return { transcript, sound: joinSamples(sounds) };
}

/** Only what was said is given; the app writes the notes. */
export async function addSampleMeetings({ services, device, backThen }: Sampler) {
  const { meetings, notes, queue } = services;
  for (const { id, title, when, isSilent, jotting, talk } of MEETINGS) {
    if (await notes.get(id)) continue;
    const { transcript, sound } = record(talk);
    const durationMs = sound.length / SAMPLES_PER_MS;
    const audioPath = isSilent ? null : `${mediaFolderOf(id)}/recording.m4a`;
    const jottings = jotting ? [{ text: jotting, startMs: durationMs / 2 }] : [];
    if (audioPath) await device.files.write(audioPath, encodeWav(sound));
    await backThen(...when, async () => {
      const meeting = { transcript, jottings, durationMs, audioPath };
      await meetings.create(
        { ...meeting, stage: 'writing', source: 'mic', language: 'en-GB' },
        { id },
      );
      await meetings.rename(id, title);
      await queue.drained();
    });
  }
}

import { maxBy, sortBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import { valueOf, type Requests } from './requests';

const FOUR_HOURS_MS = 4 * 3_600_000;

const moment = z.number().nonnegative().max(FOUR_HOURS_MS, 'A meeting lasts 4 hours at most');

const segment = z
  .object({
    startMs: moment,
    endMs: z.number(),
    speaker: z
      .string()
      .nullish()
      .transform((name) => name ?? ''),
    text: z.string(),
  })
  .refine(({ startMs, endMs }) => endMs >= startMs, 'It ends before it starts');

export const meetingsRequests: Requests = {
  async meeting({ meetings, notes, device, settled }, request) {
    const { segments } = z.object({ segments: z.array(segment) }).parse(request);
    const created = valueOf(
      await meetings.create({
        stage: 'writing',
        source: 'mic',
        language: device.locale().language,
        durationMs: maxBy(segments, ({ endMs }) => endMs)?.endMs ?? 0,
        transcript: sortBy(segments, ['startMs']),
      }),
    );
    await settled();
    const note = (await notes.get(created.id)) ?? created;
    const { stage, problem, summary, keyPoints, decisions, actions } = meetings.read(note);
    if (problem) throw new Error(problem);
    return {
      path: note.path,
      summary: stage === 'needsModel' ? 'Needs on-device intelligence' : summary,
      ...mapValues({ keyPoints, decisions, actions }, (items) =>
        items.map(({ text, startMs }) => ({ text, startMs })),
      ),
    };
  },
};

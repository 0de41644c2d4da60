import { sumBy } from 'es-toolkit/math';
import { MODEL_TOKEN_LIMIT, type Intelligence, type ModelResult } from '@/types/intelligence';
import * as room from '@/types/modelRoom';
import { succeed } from '@/types/result';
import { modelFailure, type ModelFault } from '../../../modules/intelligence/src/failures';
import { findNames } from '../../../modules/intelligence/src/names';
import type { BaseStandIns } from '../base';
import { likenessOf, pickAnswer } from './answers';
import { pickOpening, pickSummary } from './summaries';
import { hashedVector } from './vectors';
import { sentencesOf } from './words';

export type ModelState = 'ready' | 'hanging' | Exclude<ModelFault, 'tooLong'>;

export function createIntelligence({ keep }: BaseStandIns) {
  const switches = keep<{ model: ModelState; hasEmbedder: boolean }>('intelligence', {
    model: 'ready',
    hasEmbedder: true,
  });

  async function reply<Value>(tokens: number, write: () => Value): Promise<ModelResult<Value>> {
    const { model } = switches.getState();
    if (model === 'hanging') return new Promise(() => undefined);
    if (model !== 'ready') return modelFailure(model);
    return tokens > MODEL_TOKEN_LIMIT ? modelFailure('tooLong') : succeed(write());
  }
  const around = (inputRoom: number) => MODEL_TOKEN_LIMIT - inputRoom;

  const intelligence: Intelligence = {
    async checkAvailability() {
      const { model } = switches.getState();
      const failure = model === 'ready' || model === 'hanging' ? null : modelFailure(model);
      return failure?.reason === 'unavailable' ? failure : succeed(undefined);
    },
    embed: async (text) =>
      switches.getState().hasEmbedder
        ? succeed({ model: 'hashed-words', vector: hashedVector(text) })
        : modelFailure('phone'),
    answer: (question, passages, { previous }) =>
      reply(around(room.PASSAGES_ROOM) + sumBy(passages, room.passageTokens), () => {
        const inContext = previous ? pickAnswer(`${previous.question} ${question}`, passages) : [];
        return [...pickAnswer(question, passages), ...inContext].slice(0, 1);
      }),
    compare: (doubt) => reply(sumBy(doubt.evidence, room.passageTokens), () => likenessOf(doubt)),
    summarize: (lines) =>
      reply(around(room.WINDOW_ROOM) + sumBy(lines, room.lineTokens), () => pickSummary(lines)),
    restate: (lines, type) =>
      reply(sumBy(lines, room.lineTokens), () =>
        lines.slice(-1).map(({ text }) => ({ type, text, line: lines.length - 1 })),
      ),
    condense: (summaries) =>
      reply(around(room.SUMMARIES_ROOM) + sumBy(summaries, room.summaryTokens), () =>
        pickOpening(summaries.flatMap((summary) => sentencesOf(summary).slice(0, 1))),
      ),
    async suggestTopics(text) {
      // The phone's own adapter gives up on a call that hangs.
      if (switches.getState().model === 'hanging') return modelFailure('busy');
      const found = await findNames(room.clipToTokens(text, room.OPENING_ROOM));
      return reply(0, () => found.flatMap(({ type, name }) => (type === 'topic' ? name : [])));
    },
    extractEntities: async (text) => succeed(await findNames(text)),
  };
  return { ...intelligence, switches };
}

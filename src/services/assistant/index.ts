import type { Assistant, Command, Conversation, Reply, SayOptions } from '@/types/assistant';
import { fail } from '@/types/result';
import type { Ask } from '../ask';
import type { Core } from '../core';
import type { Listen } from '../listen';
import { storageFailure } from '../storageFailure';
import { READ_ONLY } from '../subscription';
import { createConversation } from './conversation';
import { ENGLISH } from './english';
import { createFactKeeper } from './facts';
import { createRequestReader } from './phrasebook';
import { refusal } from './refusal';

const MAX_LENGTH = 2000;
const BLANK = fail('blank', 'Type or say a question first.');
const TOO_LONG = fail(
  'tooLong',
  'That is over 2,000 characters. Shorten it, or save it as a note instead.',
);
const CANCELLED = fail('cancelled', 'All right. Nothing was saved.');
const LISTEN_WORDS = {
  startListening: 'Listening now.',
  stopListening: 'Stopped listening. The recording is saved.',
};

type Handler = (text: string, options: SayOptions) => Promise<Reply>;

interface Uses {
  ask: Ask;
  listen: Listen;
  commands: Command[];
  /** Questions that code answers, such as a sum of spending. They only read. */
  lookUps: Command[];
}

async function firstReply(commands: Command[], text: string, options: SayOptions) {
  for (const command of commands) {
    const reply = await command(text, options);
    if (reply) return reply;
  }
  return null;
}

export function createAssistant(
  core: Core,
  { ask, listen, commands, lookUps }: Uses,
): Assistant & { conversation: Conversation } {
  const readRequest = createRequestReader(ENGLISH);
  const keepFact = createFactKeeper(core);

  /** Every way in refuses alike, and none throws. */
  const guarded =
    (did: Reply['did'], handle: Handler) =>
    async (text: string, options: SayOptions = {}) => {
      if (!core.subscription.isActive()) return refusal(did, READ_ONLY);
      if (text.length > MAX_LENGTH) return refusal(did, TOO_LONG);
      try {
        return await handle(text.trim(), options);
      } catch (error) {
        return refusal(did, storageFailure(error));
      }
    };

  const question: Handler = async (text, options) => {
    if (!text) return refusal('ask', BLANK);
    const lookedUp = options.aboutNoteId ? null : await firstReply(lookUps, text, options);
    return lookedUp ?? ask.answer(text, options);
  };

  const remember: Assistant['remember'] = guarded('remember', async (text, options) => {
    const request = readRequest(text);
    if (request.action !== 'remember') {
      return remember(`${ENGLISH.commands.remember[0]} ${text}`, options);
    }
    if (!request.fact)
      return { did: 'remember', text: 'What should I remember?', resume: remember };
    const reply = await firstReply(commands, text, options);
    return reply?.did === 'remind' ? reply : keepFact(request.fact, options);
  });

  const route = guarded('ask', async (text, options) => {
    const request = readRequest(text);
    const { previous } = options;
    if (previous?.resume && request.action === 'cancel') return refusal(previous.did, CANCELLED);
    if (request.action === 'remember' && !request.soundsLikeQuestion) {
      return remember(text, options);
    }
    const commanded = await firstReply(commands, text, options);
    if (commanded) return commanded;
    if (previous?.resume && request.action === 'other') {
      const resumed = await previous.resume(text, options);
      // Words that do not say when are a change of subject.
      if (resumed.failure?.reason !== 'noDate') return resumed;
    }
    return question(text, options);
  });

  /** Listen judges the subscription itself, since a recording can always be stopped. */
  const say: Assistant['say'] = async (text, options) => {
    const { action } = readRequest(text.slice(0, MAX_LENGTH).trim());
    if (action !== 'startListening' && action !== 'stopListening') return route(text, options);
    const done = await (action === 'startListening' ? listen.start() : listen.stop());
    if (!done.ok) return refusal('listen', done);
    const note = action === 'stopListening' && (await core.notes.get(done.value.meetingId));
    return { did: 'listen', text: LISTEN_WORDS[action], note: note || undefined };
  };

  const assistant = { say, remember, ask: guarded('ask', question) };
  const conversation = createConversation(assistant);
  core.wipeSteps.push(async () => conversation.clear());
  // Its sources would be notes of the folder that was left.
  core.folder.state.subscribe(
    (now, before) => now.location !== before.location && conversation.clear(),
  );
  return { ...assistant, conversation };
}

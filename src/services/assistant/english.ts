import type { Phrasebook } from './phrasebook';

const list = (phrases: string) => phrases.split(/,\s*/);

export const ENGLISH: Phrasebook = {
  commands: {
    remember: list(`remember, note that, note this, note:, note down, note to self, make a note,
      make a note of, take a note, take note, take note of, don't forget, do not forget,
      don't let me forget, keep in mind, bear in mind, write down, jot down, save a note,
      add a note, create a note`),
    startListening: list(`listen, start listen, start listening, start recording, start a recording,
      begin listening, begin recording, start transcribing, record, record this, listen to this,
      start a new recording, transcribe`),
    stopListening: list(`stop listen, stop listening, stop recording, stop the recording,
      end recording, end the recording, finish recording, finish listening, stop transcribing,
      end the meeting`),
    cancel: list('cancel, never mind, nevermind, nothing, forget it, no, stop'),
  },
  recorded: list(`to, this, the, a, my, our, now, meeting, lecture, class, call, conversation, talk,
    mode, please, thanks`),
  courtesies: list(`please, hey, hi, ok, okay, oh, um, uh, and, also, just, starkept, i want you to,
    i need you to, i'd like you to, i need to, i want to, siri`),
  thanks: list('please, thanks, thank you'),
  requests: list('can you, could you, will you, would you'),
  connectives: list('that, this:, the following:'),
  questionWords: list('what, when, where, who, whom, whose, which, why, how, whether'),
  questionOpeners: list('do you, do i, do we, did, does, is, are, was, were, have i, tell me'),
  reminiscing: list('if, that time, the time we, the time i, the time when, anything'),
  articles: list('the, my, our'),
  verbs: list('is, are, was, were, has, have, will'),
  sentenceOpeners: list(
    'the, a, an, my, our, your, his, her, their, i, we, he, she, they, it, there',
  ),
};

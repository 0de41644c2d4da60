import { escapeRegExp } from 'es-toolkit/string';

/** One language's familiar commands, in lower case. */
export interface Phrasebook {
  commands: Record<'remember' | 'startListening' | 'stopListening' | 'cancel', string[]>;
  /** Words that may follow a Listen command: "record this meeting". */
  recorded: string[];
  /** Openings that add nothing. */
  courtesies: string[];
  /** Endings that add nothing, after a comma. */
  thanks: string[];
  /** Openings that make a request of what ends in a question mark. */
  requests: string[];
  /** What stands between "remember" and the fact. */
  connectives: string[];
  questionWords: string[];
  /** Other ways for a question to start. */
  questionOpeners: string[];
  /** Besides question words, what turns "remember…" into a question. */
  reminiscing: string[];
  /** A few words after an article, with none of these verbs, name a thing and state nothing. */
  articles: string[];
  verbs: string[];
  /** First words that are safe to give a capital. Any other might be a password. */
  sentenceOpeners: string[];
}

export type Request =
  | { action: 'remember'; fact: string; soundsLikeQuestion: boolean }
  | { action: 'startListening' | 'stopListening' | 'cancel' | 'question' | 'other' };

const PAUSE = '[\\s,.:;!?…–—]';

/** Any of the phrases as whole words, however their apostrophes were typed. */
function anyOf(phrases: string[]): string {
  const patterns = [...phrases]
    .sort((a, b) => b.length - a.length)
    .map((phrase) => escapeRegExp(phrase).replaceAll("'", "['’]?").replaceAll(' ', '\\s+'));
  return `(?:${patterns.join('|')})(?:(?<=:)|(?![\\p{L}\\p{N}@_-]))`;
}

const opening = (pattern: string) => new RegExp(`^(?:${pattern})`, 'iu');

export function createRequestReader(book: Phrasebook): (text: string) => Request {
  const { commands } = book;
  const leadIn = opening(`(?:${anyOf([...book.courtesies, ...book.requests])}${PAUSE}*)*`);
  const request = new RegExp(anyOf(book.requests), 'iu');
  const gap = '(?:[\\s,:;…–—]|[.!-]+(?=\\s|$))*';
  const remember = opening(`${anyOf(commands.remember)}${gap}`);
  const connective = opening(`${anyOf(book.connectives)}(?!['’])${gap}`);
  const endsInConnective = new RegExp(`(?:${anyOf(book.connectives)}|:)${gap}$`, 'iu');
  const asking = opening(anyOf([...book.questionWords, ...book.questionOpeners]));
  const reminiscing = opening(anyOf([...book.questionWords, ...book.reminiscing]));
  const sentenceOpener = opening(`${anyOf(book.sentenceOpeners)}[\\s'’]`);
  const thanks = new RegExp(`,\\s+${anyOf(book.thanks)}${PAUSE}*$`, 'iu');
  const bareThing = opening(
    `${anyOf(book.articles)}(?: (?!${anyOf(book.verbs)})[\\p{L}-]+){1,3}\\W*$`,
  );
  const afterthought = new RegExp(
    `[,.] (?:${anyOf(book.courtesies)} )?${anyOf(commands.remember)}(?: ${anyOf(book.connectives)})?[.!]?$`,
    'iu',
  );
  const whole = (phrases: string[]) =>
    opening(`${anyOf(phrases)}(?:${PAUSE}+${anyOf(book.recorded)})*${PAUSE}*$`);
  const wholePhrases = (['startListening', 'stopListening', 'cancel'] as const).map(
    (action) => [action, whole(commands[action])] as const,
  );

  return (text) => {
    const words = text.replace(leadIn, '');
    const isRequest = request.test(text.slice(0, -words.length));
    const isAsked = words.endsWith('?') && !isRequest;
    const command = remember.exec(words)?.[0];
    if (command === undefined) {
      const before = words.replace(afterthought, '');
      if (before !== words) return { action: 'remember', fact: before, soundsLikeQuestion: false };
      const action = wholePhrases.find(([, pattern]) => pattern.test(words))?.[0];
      return { action: action ?? (isAsked || asking.test(words) ? 'question' : 'other') };
    }
    const rest = words.slice(command.length).replace(thanks, '');
    const isIntroduced = endsInConnective.test(command);
    const stated = isIntroduced ? rest : rest.replace(connective, '');
    const fact = (isAsked ? stated : stated.replace(/\?+$/, '')).replace(/^\?+$/, '');
    return {
      action: 'remember',
      fact: sentenceOpener.test(fact) ? fact.charAt(0).toUpperCase() + fact.slice(1) : fact,
      soundsLikeQuestion:
        !!fact &&
        !isIntroduced &&
        (isAsked || reminiscing.test(rest) || (isRequest && bareThing.test(rest))),
    };
  };
}

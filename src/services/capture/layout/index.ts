import type { PictureText } from '@/types/capture';
import { toMarkup } from '../../text/toMarkup';
import { shortTitle } from '../noteText';
import { withoutClutter } from './clutter';
import { mendSplitLines } from './geometry';
import { paragraphsOf, type Paragraph, type Phrase } from './paragraphs';
import { inReadingOrder } from './readingOrder';
import { pickTitle, tidyTitle } from './title';

const OPENING_PARAGRAPHS = 3;

/** Markdown. */
export interface LaidOut {
  /** Empty when nothing in the picture would make one. */
  title: string;
  text: string;
  /** The text for a note that already opens with the title. */
  textUnderTitle: string;
}

/** A list stays a list. Any other mark in a picture is only a character. */
function toLine(words: string): string {
  const [marker = '', number] = /^(?:(\d{1,2}[.)])|[•▪◦-]) /.exec(words) ?? [];
  return (marker && `${number ?? '-'} `) + toMarkup(words.slice(marker.length));
}

function toMarkdown(paragraphs: Paragraph[], omitted?: Phrase): string {
  const lines = paragraphs.flatMap(({ phrases, isSetApart }) => {
    const words = phrases.flatMap((phrase) => (phrase === omitted ? [] : phrase.text)).join(' · ');
    return words ? (isSetApart ? '\n' : '') + toLine(words) : [];
  });
  return lines.join('\n').trim();
}

/** Any other title also stays where it was, since it heads the lines below it. */
function opensPage(heading: Phrase, paragraphs: Paragraph[]): boolean {
  const place = paragraphs.findIndex(({ phrases }) => phrases.includes(heading));
  return place === 0 || (place < OPENING_PARAGRAPHS && paragraphs[place + 1]?.isSetApart !== false);
}

/** Turns a recogniser's loose lines into text as a person would read it. */
export function layOut(picture: PictureText): LaidOut {
  const rows = inReadingOrder(mendSplitLines(withoutClutter(picture)));
  const paragraphs = paragraphsOf(rows, picture.width);
  const phrases = paragraphs.flatMap((paragraph) => paragraph.phrases);
  const text = toMarkdown(paragraphs);
  const heading = pickTitle(phrases);
  if (!heading) return { title: '', text, textUnderTitle: text };

  const whole = tidyTitle(heading.text);
  const title = shortTitle(whole);
  const isLifted = title === whole && opensPage(heading, paragraphs);
  const textUnderTitle = isLifted ? toMarkdown(paragraphs, heading) : text;
  return { title: toMarkup(title), text, textUnderTitle };
}

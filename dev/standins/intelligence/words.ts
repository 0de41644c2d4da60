import { stemmer } from 'stemmer';
import { foldedWords } from '@/services/text/fold';

const FILLERS = new Set(
  `a about all also am an and any are as at be been but by bye can could d did do does for from get
  go going had has have he hello her here hi him his how i if in is it its just know let like ll m
  many me mm much my no not now of oh ok okay on or our re right s say said she should so t tell than
  thanks that the their them then there they think this to uh um up us ve was we well were what when
  where which who whose why will with would yeah yes you your`.split(/\s+/),
);

export const stemsOf = (text: string) =>
  new Set(foldedWords(text).flatMap((word) => (FILLERS.has(word) ? [] : stemmer(word))));

export const sentencesOf = (text: string) =>
  text
    .split(/(?<=[.!?])(?<!\b(?:Dr|Mrs?|Ms|St|[A-Z])\.)\s+|(?<=[。！？])|\n/)
    .flatMap((sentence) => sentence.trim() || []);

import { joinPrefixes } from '../../english/words';

const SHORT_FORMS: [RegExp, string][] = [
  [/\bU\.?S\b(?:\.A\b)?|\bUSA\b/g, 'United States'],
  [/\bU\.?K\b/g, 'United Kingdom'],
  [/\bEU\b/g, 'European Union'],
  [/\bUN\b/g, 'United Nations'],
  [/\bNYC?\b/g, 'New York'],
  [/\bLA\b/g, 'Los Angeles'],
];

/** One spelling of what a note and a model may write in two ways. */
export const spelledOut = (text: string) =>
  SHORT_FORMS.reduce((sofar, [short, long]) => sofar.replace(short, long), joinPrefixes(text));

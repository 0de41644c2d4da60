import { Fragment } from 'react';
import { colors } from '@/constants/colors';
import type { Answer, Statement } from '@/types/assistant';
import { AppText } from '../common/AppText';
import { Citation } from './Citation';

function Cited({ text, sources }: Statement) {
  return (
    <>
      {text}
      {sources.map((place) => (
        <Fragment key={place}>
          {'\u00a0'}
          <Citation place={place} />
        </Fragment>
      ))}{' '}
    </>
  );
}

/** A list with an item for each note says no more than those notes' cards do. */
export const isOnlyCards = ({ heading, statements, sources, retrieved }: Answer) =>
  !!heading &&
  retrieved.length === statements.length &&
  sources.every(({ note, quote }, place) =>
    [note.title, quote.text].includes(statements[place]?.text ?? ''),
  );

/** An answer's words with their citations: a paragraph, or a list under its heading. */
export function Statements({ answer }: { answer: Answer }) {
  const { heading, statements } = answer;
  if (!heading) {
    return (
      <AppText>
        {statements.map((statement, place) => (
          <Cited key={place} {...statement} />
        ))}
      </AppText>
    );
  }
  if (isOnlyCards(answer)) return <AppText>{heading}</AppText>;
  return (
    <>
      <AppText variant="control" color={colors.textSoft}>
        {heading}
      </AppText>
      {statements.map((statement, place) => (
        <AppText key={place}>
          <Cited {...statement} />
        </AppText>
      ))}
    </>
  );
}

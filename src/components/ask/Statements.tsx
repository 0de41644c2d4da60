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

/** An answer's words with their citations: a paragraph, or a list under its heading. */
export function Statements({ answer: { heading, statements, sources } }: { answer: Answer }) {
  if (!heading) {
    return (
      <AppText>
        {statements.map((statement, place) => (
          <Cited key={place} {...statement} />
        ))}
      </AppText>
    );
  }
  // A list of notes is already there, as the cards below.
  const isOfNotes = statements.every(({ text }, place) => text === sources[place]?.note.title);
  if (isOfNotes) return <AppText>{heading}</AppText>;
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

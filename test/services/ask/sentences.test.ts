import { expect, it } from 'vitest';
import { sentencesIn } from '@/services/ask/sentences';

it('never offers the line that only says where a reminder came from', () => {
  const body = 'Draft the email\nDue on Friday.\n\nFrom [[Pricing review]]\n';
  const sentences = sentencesIn({ kind: 'reminder', body }, { start: 0, end: body.length });
  expect(sentences.map(({ text }) => text)).toEqual(['Draft the email', 'Due on Friday.']);
});

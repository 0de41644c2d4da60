import { describe, expect, test } from 'vitest';
import { checkWindow } from '@/services/meetings/writing/check';
import { mergeFindings } from '@/services/meetings/writing/merge';
import { toLines } from '@/services/meetings/writing/windows';
import { chatter, spoken, texts } from './scene';

const check = (transcript, findings, more = {}, language = 'en-GB') =>
  checkWindow(
    { title: '', summary: '', findings, ...more },
    toLines(transcript, language),
    language,
  );

describe('checking', () => {
  test.each([
    [
      'So we decided to raise prices eight percent from March first.',
      'Prices will be raised by 8% from 1 March',
      true,
    ],
    ['The budget is twenty five thousand euros.', 'Budget: €25,000', true],
    ['It costs twelve fifty to make.', 'It costs €12.50 to make', true],
    ['We want two hundred and fifty seats.', '250 seats are wanted', true],
    ['We won’t raise prices.', 'Do not raise prices', true],
    ['No, no, raise the prices.', 'Raise prices', true],
    ['We decided to raise prices eight percent.', 'Raise prices 18%', false],
    ['We decided to raise prices.', 'Increase prices', true],
    ['We decided to raise prices.', 'Lower prices', false],
    ['We decided to raise prices.', 'Hire a new designer', false],
    ['We decided to raise prices.', 'Raise prices in Germany', false],
    ['We decided not to raise prices.', 'Raise prices', false],
    ['We decided to raise prices.', 'Do not raise prices', false],
  ])('“%s” supports “%s”: %s', (said, text, isKept) => {
    const { findings } = check(spoken([said]), [{ type: 'decision', text, line: 0 }]);
    expect(texts(findings)).toEqual(isKept ? [text] : []);
  });

  test.each([
    [
      'de-DE',
      'Wir haben beschlossen, die Preise um acht Prozent zu erhöhen.',
      'Die Preise werden um 8 Prozent erhöht',
      'Die Firma zieht um',
    ],
    ['zh-CN', '我们决定从三月起提高价格。', '三月起提高价格', '招聘新的设计师'],
  ])('it works in %s', (language, said, supported, invented) => {
    const findings = [supported, invented].map((text) => ({ type: 'decision', text, line: 0 }));
    expect(texts(check(spoken([said]), findings, {}, language).findings)).toEqual([supported]);
  });

  test.each([0, 14, 999, -1, NaN])(
    'an item cited at line %s gets the moment when it was said',
    (line) => {
      const transcript = chatter(2, { 1: 'We decided to raise prices.' });
      expect(
        check(transcript, [{ type: 'decision', text: 'Raise prices', line }]).findings,
      ).toMatchObject([{ startMs: 60_000 }]);
    },
  );

  test('an owner and a date are kept only when they were said', () => {
    const transcript = spoken(['Maya: I can draft the email by Friday.']);
    const action = { type: 'action', text: 'Draft the email' };
    const checked = (more) => check(transcript, [{ ...action, line: 0, ...more }]).findings[0];
    expect(checked({ owner: 'I', due: 'by Friday' })).toMatchObject({
      owner: 'Maya',
      due: 'by Friday',
    });
    expect(checked({ owner: 'John', text: 'John will draft the email' })).toBeUndefined();
    expect(checked({ owner: 'Speaker 1', due: 'by Monday' })).toEqual({ ...action, startMs: 0 });
  });

  test.each([
    ['We haven’t decided on the logo.', 'We haven’t decided on the logo.', ['keyPoint']],
    ['We still need to decide on the blue logo.', 'Use the blue logo', []],
    ['No decision on the logo yet. We decided to raise prices.', 'Raise prices', ['decision']],
    ['We never agreed on a logo, but the blue logo it is.', 'Use the blue logo', ['decision']],
    ['We decided not to change the logo.', 'Do not change the logo', ['decision']],
  ])('from “%s”, the decision “%s” is listed as %j', (said, text, types) => {
    const { findings } = check(spoken([said]), [{ type: 'decision', text, line: 0 }]);
    expect(findings.map(({ type }) => type)).toEqual(types);
  });

  test('an invented title or sentence of the summary is dropped', () => {
    const written = {
      title: 'Quarterly roadmap',
      summary: 'The team decided to raise prices. Morale is excellent.',
    };
    expect(check(spoken(['We decided to raise prices.']), [], written)).toMatchObject({
      title: '',
      summary: 'The team decided to raise prices.',
    });
  });
});

describe('merging', () => {
  function decisionsOf(lines) {
    const transcript = spoken(lines);
    const windows = transcript
      .filter(({ text }) => /decided|agreed/.test(text))
      .map(({ text, startMs }) => ({ findings: [{ type: 'decision', text, startMs }] }));
    return texts(mergeFindings(windows, '', transcript, 'en-GB').decisions);
  }

  test.each([
    ['We decided to raise prices eight percent.', 'We decided not to raise prices.'],
    [
      'We decided to raise prices.',
      'We decided not to raise prices.',
      'We agreed to raise prices.',
    ],
    ['We decided to raise prices eight percent.', 'We decided to raise prices 5%.'],
    ['We decided to raise prices.', 'We decided to cancel the price rise.'],
    ['We decided to launch in March.', 'Okay, we agreed to launch in April.'],
    ['We decided to raise prices.', 'Actually, we decided to keep prices as they are.'],
    [
      'We decided to hold the offsite in Lisbon.',
      'We decided to hold the offsite in Porto instead.',
    ],
    [
      'We decided to hold the offsite in Lisbon.',
      'Scrap the Lisbon offsite.',
      'We decided on Porto.',
    ],
  ])('a reversed decision shows as it ended: %s %s', (...lines) => {
    const other = 'We decided to hire a designer.';
    expect(decisionsOf([other, ...lines])).toEqual([other, lines.at(-1)]);
  });

  test.each([
    ['We decided to hire a designer.', 'We decided to hire an engineer.'],
    ['We decided to hire a designer.', 'Actually, we also decided to hire an engineer.'],
    ['We decided to raise prices in Germany.', 'We decided to raise prices in France.'],
    ['We decided to raise prices.', 'We decided not to raise prices for students.'],
    ['We decided to approve invoice 41.', 'We decided to approve invoice 42.'],
    ['We decided to raise prices.', 'We decided to cancel the offsite.'],
    ['We decided to book the Lisbon trip.', 'We decided to cancel the Porto trip.'],
    ['We decided on a power button.', 'We decided on a dial instead of a menu button.'],
    ['We decided to use Postgres.', 'We decided to use Slack instead of email.'],
    ['We decided to cancel the Lisbon trip.', 'We decided to cancel the Porto trip.'],
  ])('both stand: %s %s', (...lines) => {
    expect(decisionsOf(lines)).toEqual(lines);
  });

  test('a decision said again is listed once, in its fullest words', () => {
    const fullest = 'We agreed to raise prices eight percent.';
    expect(
      decisionsOf([
        'We decided to raise prices.',
        fullest,
        'So we decided to raise the prices 8%.',
      ]),
    ).toEqual([fullest]);
  });
});

import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { amountText, moneyText, readMoney } from '@/services/spending/money';
import { readPayment } from '@/services/spending/payment';
import { must, START_TIME, startPhone } from '../../support/phone';

const read = (payment, currency = 'EUR') =>
  readPayment({ merchant: 'Lidl', amount: '1', ...payment }, { currency, paidAt: START_TIME });

describe('a payment', () => {
  it.each([
    [{ amount: 12.5 }, '12.50 EUR'],
    [{ amount: 0.1 + 0.2 }, '0.30 EUR'],
    [{ amount: '12,- €' }, '12.00 EUR'],
    [{ amount: 'Fr. 12.–' }, '12.00 CHF'],
    [{ amount: '12€50' }, '12.50 EUR'],
    [{ amount: '\u2067١٬٢٣٤٫٥٠\u2069' }, '1,234.50 EUR'],
    [{ amount: 'Rp 15.000' }, '15,000.00 IDR'],
    [{ amount: '12,50\u00a0€' }, '12.50 EUR'],
    [{ amount: '$1,234.50' }, '1,234.50 USD'],
    [{ amount: '$4', currency: 'cad' }, '4.00 CAD'],
    [{ amount: '1.234,56' }, '1,234.56 EUR'],
    [{ amount: '1\u202f234,56 zł' }, '1,234.56 PLN'],
    [{ amount: '1,234,567' }, '1,234,567.00 EUR'],
    [{ amount: 'CHF 12.50' }, '12.50 CHF'],
    [{ amount: 'CHF 1’250.00' }, '1,250.00 CHF'],
    [{ amount: '¥1200' }, '1,200 JPY'],
    [{ amount: '￥1,200' }, '1,200 JPY'],
    [{ amount: '1200.00', currency: 'JPY' }, '1,200 JPY'],
    [{ amount: '₹1,23,456.00' }, '123,456.00 INR'],
    [{ amount: 'KWD 1.250' }, '1.250 KWD'],
    [{ amount: '£.99', currency: '' }, '0.99 GBP'],
  ])('%j is %s', (payment, text) => expect(moneyText(must(read(payment)))).toBe(text));

  it('settles a shared sign by the phone’s currency, and needs some currency', () => {
    expect(must(read({ amount: '$4' }, 'AUD')).currency).toBe('AUD');
    expect(must(read({ amount: '40,00 kr.' }, 'DKK')).currency).toBe('DKK');
    expect(read({ amount: '4' }, null).reason).toBe('currency');
  });

  it.each([
    '2027-02-25T14:03',
    '2027-02-25 14:03:00',
    '2027-02-25T13:03:00Z',
    '25 Feb 2027 at 14:03',
    'Feb 25, 2027 at 2:03\u202fPM',
    '25/02/2027, 14:03',
    '25.02.2027, 14:03',
    '2027-02-25 13:03:00 +0000',
    '2027-02-25 02:03 PM',
    '1803560580.0',
    1803560580,
  ])('reads the date %j', (date) =>
    expect(must(read({ date })).paidAt).toBe(Date.UTC(2027, 1, 25, 13, 3)),
  );

  it.each(['2027-03-10', '20270310', '10 March 2027', '10.03.2027'])(
    'counts the bare date %j from the start of its day',
    (date) => expect(must(read({ date })).paidAt).toBe(new Date(2027, 2, 10).getTime()),
  );

  it('is refused with the field named, and nothing is stored', async () => {
    const phone = await startPhone();
    const faults = {
      amount: [
        '-3',
        -3,
        '−3 €',
        '€-3',
        '(3.00)',
        '3-',
        '3,00-',
        '-3,-',
        '',
        null,
        '0',
        'free',
        '1,234',
        '1.234',
        '1,2,3',
        '1.234.56',
        '12 50',
        '1.2345',
        '0.125',
        '1e3',
        '¥12.5',
        '99999999999',
        NaN,
        {},
      ],
      currency: ['EURO', 'XXX', 'kr', 'constructor'],
      date: [
        'soon',
        '2027-02-30',
        '2027-03-01T25:00',
        '2027-03-01 maybe',
        '03/04/2027',
        '30.02.2027',
        '4 March',
        '12',
      ],
      merchant: [' ', 'x'.repeat(201)],
    };
    for (const [field, values] of Object.entries(faults)) {
      for (const value of values) {
        const result = await phone.services.spending.logPayment({
          merchant: 'Lidl',
          amount: '3',
          [field]: value,
        });
        expect(result, `${field}: ${value}`).toMatchObject({
          reason: field,
          message: expect.stringContaining(field),
        });
      }
    }
    expect(read({ amount: '€3', currency: 'USD' }).reason).toBe('currency');
    expect(phone.outside.paths()).toEqual([]);
  });

  it('reads back any amount as it is stored, and as a wallet prints it', () => {
    const money = fc.record({
      minor: fc.integer({ min: 1, max: 2e9 }),
      currency: fc.constantFrom('EUR', 'USD', 'JPY', 'CHF', 'INR'),
    });
    fc.assert(
      fc.property(
        money,
        fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'pl-PL'),
        ({ minor, currency }, locale) => {
          const stored = amountText({ minor, currency });
          const printed = new Intl.NumberFormat(locale, { style: 'currency', currency }).format(
            stored,
          );
          for (const amount of [stored, printed])
            expect(must(readMoney(amount, '', currency))).toEqual({ minor, currency });
        },
      ),
      { seed: 1 },
    );
  });

  it('is stored once per id, and an identical one within a minute is flagged', async () => {
    const phone = await startPhone();
    const { spending } = phone.services;
    const payment = { merchant: 'SQ *CAFE* [[1]]\nkind: x', amount: '3.10', card: 'Visa' };
    const first = must(await spending.logPayment(payment, { noteId: 'tap' }));
    must(await spending.logPayment(payment, { noteId: 'tap' }));
    must(await spending.logPayment(payment));
    expect(first).toMatchObject({
      title: '3.10 EUR at SQ *CAFE* [[1]] kind: x',
      snippet: 'Paid on Wednesday 10 March 2027 at 10:00.',
    });
    expect(await spending.list(9)).toMatchObject([
      { mayBeDouble: true },
      { mayBeDouble: false, merchant: 'SQ *CAFE* [[1]] kind: x' },
    ]);
  });
});

describe('on Wednesday 10 March 2027', () => {
  let phone;
  beforeAll(async () => {
    phone = await startPhone();
    for (const [merchant, amount, date] of [
      ['LIDL 0421', '0.10', '2027-03-08T00:00'],
      ['McDonald’s', '0.20', '2027-03-10T10:00'],
      ['Café Lume', '$4', '2027-03-09T12:00'],
      ['Lidl', '5', '2027-03-07T23:59:59'],
      ['Lidl', '40', '2027-02-28T23:59:59'],
      ['Lidl', '900', '2027-03-11T09:00'],
    ]) {
      must(await phone.services.spending.logPayment({ merchant, amount, date }));
    }
  });

  it('totals from Monday and from the 1st through now, a currency at a time', async () => {
    const { week, month } = await phone.services.spending.totals();
    expect(week.map(moneyText)).toEqual(['0.30 EUR', '4.00 USD']);
    expect(month.map(moneyText)).toEqual(['5.30 EUR', '4.00 USD']);
  });

  it.each([
    ['How much did I spend last month?', 'You spent 40.00 EUR last month, on 1 purchase.'],
    ['how much have I spent today', 'You spent 0.20 EUR today, on 1 purchase.'],
    ['How much did I spend at Lidl?', 'You spent 45.10 EUR at Lidl so far, on 3 purchases.'],
    ['What did I spend last week at Lidl', 'You spent 5.00 EUR at Lidl last week, on 1 purchase.'],
    [
      'How much did I spend at McDonalds in March?',
      'You spent 0.20 EUR at McDonalds in March 2027, on 1 purchase.',
    ],
    ['How much did I spend?', 'You spent 5.30 EUR and 4.00 USD this month, on 4 purchases.'],
    ['How much have I spent in total?', 'You spent 45.30 EUR and 4.00 USD so far, on 5 purchases.'],
    ['What were my expenses last month?', 'You spent 40.00 EUR last month, on 1 purchase.'],
    ['Show my spending today', 'You spent 0.20 EUR today, on 1 purchase.'],
    ['How much did I spend at Aldi?', 'No purchases are logged at Aldi so far.'],
    ['How much did I spend last year?', 'No purchases are logged last year.'],
  ])('%s', async (words, text) => {
    expect(await phone.services.assistant.say(words)).toMatchObject({ did: 'spending', text });
  });

  it.each([
    'What did I pay for the sofa?',
    'How much time did I spend on it?',
    'How much did we pay the plumber?',
  ])('leaves to the notes: %s', async (words) =>
    expect(await phone.services.spending.command(words, {})).toBeNull(),
  );
});

it.each([
  ['Marks & Spencer', 'Marks and Spencer'],
  ['Caffè Nero', 'Cafe Nero'],
  ['TESCO STORES 2041', 'Tesco’s'],
  ['CO-OP GROUP', 'Coop'],
])('finds %s when asked about %s', async (merchant, spoken) => {
  const { spending, assistant } = (await startPhone()).services;
  must(await spending.logPayment({ merchant, amount: 3 }));
  must(await spending.logPayment({ merchant: 'Lidl', amount: 5 }));
  expect((await assistant.say(`How much did I spend at ${spoken}?`)).text).toBe(
    `You spent 3.00 EUR at ${spoken} so far, on 1 purchase.`,
  );
});

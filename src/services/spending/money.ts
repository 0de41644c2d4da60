import { code as lookUpCode } from 'currency-codes';
import { fail, succeed, type Result } from '@/types/result';
import type { Money } from '@/types/spending';

/** Keeps any sum of amounts within the integers that a number holds exactly. */
const MAX_WHOLE_DIGITS = 10;
const NOT_MONEY = ['XXX', 'XTS'];

/** The currencies that each sign may mean. */
const SIGNS = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU',
    '£': 'GBP EGP GIP',
    '¥': 'JPY CNY',
    KR: 'SEK NOK DKK ISK',
    RS: 'INR PKR LKR NPR',
    '€': 'EUR',
    '₹': 'INR',
    '₩': 'KRW',
    '₺': 'TRY',
    '₽': 'RUB',
    '₴': 'UAH',
    '₪': 'ILS',
    '₫': 'VND',
    '฿': 'THB',
    '₱': 'PHP',
    '₦': 'NGN',
    円: 'JPY',
    元: 'CNY',
    R: 'ZAR',
    US$: 'USD',
    CA$: 'CAD',
    C$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    HK$: 'HKD',
    S$: 'SGD',
    MX$: 'MXN',
    NT$: 'TWD',
    R$: 'BRL',
    'JP¥': 'JPY',
    'CN¥': 'CNY',
    ZŁ: 'PLN',
    KČ: 'CZK',
    FT: 'HUF',
    LEI: 'RON',
    RM: 'MYR',
    RP: 'IDR',
    FR: 'CHF',
  }),
);
/** Away from home, these signs mean the first of their currencies. */
const WORLD_SIGNS = ['$', '£', '¥'];

/** Their decimals are out of use, so wallets print `Rp 15.000` and mean thousands. */
const PAID_WHOLE = ['IDR', 'COP', 'HUF', 'TWD', 'PKR'];

const decimalsOf = (currency: string) => lookUpCode(currency)?.digits ?? 2;

/** `12.50`, as files and the driver give it. */
export function amountText({ minor, currency }: Money): string {
  const decimals = decimalsOf(currency);
  const digits = String(minor).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** `1,234.50 EUR`. */
export const moneyText = (money: Money) =>
  `${amountText(money).replace(/^\d+/, (whole) => Number(whole).toLocaleString('en'))} ${money.currency}`;

function meaningsOf(mark: string): string[] {
  const name = mark.toUpperCase().replace(/\.$/, '');
  return (
    SIGNS.get(name)?.split(' ') ?? (lookUpCode(name) && !NOT_MONEY.includes(name) ? [name] : [])
  );
}

function readCurrency(marks: string[], home: string | null): Result<string, 'currency'> {
  const [first] = marks;
  if (first === undefined) {
    return home
      ? succeed(home)
      : fail('currency', 'The currency is missing. Give a code such as EUR.');
  }
  const unknown = marks.find((mark) => meaningsOf(mark).length === 0);
  if (unknown) {
    return fail('currency', `The currency “${unknown}” is not known. Give a code such as EUR.`);
  }
  const agreed = meaningsOf(first).filter((code) =>
    marks.every((mark) => meaningsOf(mark).includes(code)),
  );
  if (!agreed[0]) {
    return fail('currency', `The currency is given as both ${marks.join(' and ')}. Give only one.`);
  }
  if (home && agreed.includes(home)) return succeed(home);
  return agreed.length === 1 || WORLD_SIGNS.includes(first)
    ? succeed(agreed[0])
    : fail('currency', `The currency “${first}” could be ${agreed.join(' or ')}. Give its code.`);
}

const GROUPED = /^[1-9]\d{0,2}([., '])(?:\d{3}\1)*\d{3}$|^[1-9]\d?(?:,\d\d)+,\d{3}$/;

function readMinorUnits(figure: string, currency: string): Result<number, 'amount'> {
  const refuse = (why: string) => fail('amount', `The amount “${figure}” ${why}`);
  const decimals = decimalsOf(currency);
  const [, before = figure, point = '', after = ''] = /^(.*)([.,])(\d+)$/.exec(figure) ?? [];
  const readsBothWays =
    /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure) && decimals > 0 && !PAID_WHOLE.includes(currency);
  if (readsBothWays && !(decimals === 3 && point === '.')) {
    return refuse(
      `is ambiguous. Write ${before}${after}, or give ${decimals} decimals after a point.`,
    );
  }
  const isWhole = !point || (GROUPED.test(figure) && !readsBothWays);
  const [whole, fraction] = isWhole ? [figure, ''] : [before, after.replace(/0+$/, '')];
  if (!(/^\d*$/.test(whole) || GROUPED.test(whole)) || (!isWhole && whole.includes(point))) {
    return refuse('is not a number. Write it like 12.50.');
  }
  if (fraction.length > decimals) return refuse(`has more decimals than ${currency} has.`);
  const digits = whole.replace(/\D/g, '');
  if (digits.length > MAX_WHOLE_DIGITS) return refuse('is too large.');
  const minor = Number(digits + fraction.padEnd(decimals, '0'));
  return minor > 0 ? succeed(minor) : fail('amount', 'The amount must be more than zero.');
}

/** Also the price tags `12,-` and `12€50`, and Arabic and Persian figures. */
const inPlainFigures = (amount: string) =>
  amount
    .normalize('NFKC')
    .replace(/[’\u066c]/g, "'")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.')
    .replace(/(?<=\d)([.,])[-–]{1,2}(?!\d)/, (_, point: string) => `${point}00`)
    .replace(/^(\d+)€(\d\d)$/, '$1.$2 €');

/** Reads `12,50 €` or `$1,234.50`. `home` stands in for a missing currency and settles a shared sign. */
export function readMoney(
  amount: string,
  currency: string,
  home: string | null,
): Result<Money, 'amount' | 'currency'> {
  const text = inPlainFigures(amount);
  if (!text) return fail('amount', 'The amount is missing. Write it like 12.50.');
  if (/^\D*[-−–(].*\d|\d\s*[-−–]$/.test(text))
    return fail('amount', 'The amount cannot be negative.');
  const [, before, figure, after] =
    /^([^\d\s.,+]*|[a-z]+\.) ?\+?([.,]?\d(?:[\d., ']*\d)?) ?([^\d\s.,]+\.?)?$/i.exec(text) ?? [];
  if (!figure)
    return fail('amount', `The amount “${amount}” is not a number. Write it like 12.50.`);

  const code = readCurrency(
    [before, after, currency].flatMap((mark) => mark || []),
    home,
  );
  if (!code.ok) return code;
  const minor = readMinorUnits(figure, code.value);
  return minor.ok ? succeed({ minor: minor.value, currency: code.value }) : minor;
}

import { strict } from 'chrono-node/en';
import { parseISO } from 'date-fns/parseISO';
import { fail, succeed, type Result } from '@/types/result';
import type { Payment, PaymentField, Purchase } from '@/types/spending';
import { readMoney } from './money';

const FIELDS: PaymentField[] = ['amount', 'currency', 'date', 'merchant', 'card'];
const MAX_FIELD_LENGTH = 200;

/** Dates as Shortcuts writes them: `10 Mar 2027 at 14:03`, `25/03/2027, 14:03`. */
function readWrittenDate(text: string): number {
  const [, first, second] = /^(\d\d?)[./-](\d\d?)[./-]/.exec(text)?.map(Number) ?? [];
  const readsBothWays = first && second && first !== second && Math.max(first, second) <= 12;
  const [found] = strict.parse(text);
  const isWhole =
    found?.text === text && found.start.isCertain('year') && found.start.isCertain('day');
  return isWhole && !found.end && !readsBothWays ? found.date().getTime() : NaN;
}

function readDate(text: string): number {
  if (/^\d{4}-\d\d-\d\d/.test(text)) {
    const isIso = /^.{10}(?:[T ][\d:.]+(?:Z|[+-]\d\d(?::?\d\d)?)?)?$/.test(text);
    return isIso ? parseISO(text).getTime() : NaN;
  }
  // Tasker and MacroDroid give Unix time, in seconds or milliseconds.
  if (/^(\d{10}|\d{13})$/.test(text)) return Number(text.padEnd(13, '0'));
  return readWrittenDate(text);
}

/** The rules for a purchase, wherever it comes from. A failure's reason is the field at fault. */
export function readPayment(
  payment: Payment,
  defaults: { currency: string | null; paidAt: number },
): Result<Purchase, PaymentField> {
  const texts = { merchant: '', amount: '', currency: '', date: '', card: '' };
  for (const field of FIELDS) {
    const value = payment[field] ?? '';
    if (typeof value !== 'string' && typeof value !== 'number') {
      return fail(field, `The ${field} must be text or a number.`);
    }
    if (String(value).length > MAX_FIELD_LENGTH) {
      return fail(field, `The ${field} is longer than ${MAX_FIELD_LENGTH} characters.`);
    }
    // Wallets put direction marks and no-break spaces around their figures.
    texts[field] = String(value)
      .replace(/[\s\u200e\u200f]+/g, ' ')
      .trim();
  }

  const money = readMoney(texts.amount, texts.currency, defaults.currency);
  if (!money.ok) return money;
  const paidAt = texts.date ? readDate(texts.date) : defaults.paidAt;
  if (!(paidAt > 0)) {
    return fail('date', `The date “${texts.date}” is not clear. Write it like 2027-03-25T14:30.`);
  }
  if (!texts.merchant) return fail('merchant', 'The merchant is missing. Say who was paid.');
  return succeed({ ...money.value, paidAt, merchant: texts.merchant, card: texts.card || null });
}

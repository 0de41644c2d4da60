import { fail, succeed, type Result } from '@/types/result';
import type { Payment, PaymentField, Purchase } from '@/types/spending';
import { readWrittenDate } from '../text/writtenDate';
import { readMoney } from './money';

const FIELDS: PaymentField[] = ['amount', 'currency', 'date', 'merchant', 'card'];
const MAX_FIELD_LENGTH = 200;
/** Fewer than a float holds, so a computed 4.3500000000000005 is 4.35. */
const SURE_DIGITS = 15;

function readDate(text: string): number | null {
  // Tasker and MacroDroid give Unix time, in seconds or milliseconds.
  if (/^\d{10}(\.\d+)?$/.test(text)) return Math.round(Number(text) * 1000);
  return /^\d{13}$/.test(text) ? Number(text) : readWrittenDate(text, 0);
}

const asText = (value: string | number) =>
  typeof value === 'number'
    ? String(Number(value.toPrecision(SURE_DIGITS)))
    : // Wallets put direction marks and no-break spaces around their figures.
      value.replace(/[\s\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g, ' ').trim();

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
    texts[field] = asText(value);
  }

  const money = readMoney(texts.amount, texts.currency, defaults.currency);
  if (!money.ok) return money;
  const paidAt = texts.date ? readDate(texts.date) : defaults.paidAt;
  if (paidAt === null || paidAt < 0) {
    return fail('date', `The date “${texts.date}” is not clear. Write it like 2027-03-25T14:30.`);
  }
  if (!texts.merchant) return fail('merchant', 'The merchant is missing. Say who was paid.');
  return succeed({ ...money.value, paidAt, merchant: texts.merchant, card: texts.card || null });
}

import { formatISO } from 'date-fns/formatISO';
import type { NewNote } from '@/types/library';
import type { Note } from '@/types/note';
import { fail, type Result } from '@/types/result';
import type { Purchase } from '@/types/spending';
import { fullMoment } from '../calendar/wording';
import { toMarkup } from '../text/toMarkup';
import { amountText, moneyText } from './money';
import { readPayment } from './payment';

export function purchaseNote(purchase: Purchase): NewNote {
  const { merchant, currency, paidAt, card } = purchase;
  const title = `${moneyText(purchase)} at ${toMarkup(merchant)}`;
  return {
    kind: 'purchase',
    // The card is left out, or it would become the graph's largest hub.
    body: `${title}\nPaid on ${fullMoment(paidAt)}.\n`,
    createdAt: paidAt,
    fields: {
      merchant,
      amount: amountText(purchase),
      currency,
      paidAt: formatISO(paidAt),
      card: card ?? undefined,
    },
  };
}

export function readPurchase({ id, fields, createdAt }: Note): Result<Purchase> {
  if (fields.id !== id) return fail('copy', 'This file is a copy of another purchase.');
  const { merchant, amount, currency, paidAt: date, card } = fields;
  return readPayment(
    { merchant, amount, currency, date, card },
    { currency: null, paidAt: createdAt },
  );
}

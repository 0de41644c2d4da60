import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { WriteFault } from '@/types/library';
import type { Note } from '@/types/note';
import type { Result } from '@/types/result';
import type { Payment, PaymentField } from '@/types/spending';
import type { Core } from '../core';
import { createSpendingCommand } from './command';
import { readPayment } from './payment';
import { purchaseNote } from './purchaseFile';
import { listPurchases, purchaseIndexer, sumPurchases } from './purchaseTable';

export type Spending = ReturnType<typeof createSpending>;

interface Delivery {
  /** A payment delivered twice with one id is stored once. */
  noteId?: string;
  /** Stands in for a missing date. */
  receivedAt?: number;
}

export function createSpending(core: Core) {
  const { device, index, notes } = core;
  core.addIndexer(purchaseIndexer);

  return {
    command: createSpendingCommand(core),
    list: (limit: number) => listPurchases(index, limit),

    async logPayment(
      payment: Payment,
      { noteId, receivedAt = device.clock.now() }: Delivery = {},
    ): Promise<Result<Note, PaymentField | WriteFault>> {
      const purchase = readPayment(payment, {
        currency: device.locale().currency,
        paidAt: receivedAt,
      });
      return purchase.ok ? notes.create({ ...purchaseNote(purchase.value), id: noteId }) : purchase;
    },

    /** From Monday, and from the 1st, through now. */
    async totals() {
      const now = device.clock.now();
      const since = (start: Date) => sumPurchases(index, { start: start.getTime(), end: now + 1 });
      return { week: await since(startOfISOWeek(now)), month: await since(startOfMonth(now)) };
    },
  };
}

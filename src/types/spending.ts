export interface Money {
  /** Whole minor units: cents, pence, yen. */
  minor: number;
  /** ISO 4217. */
  currency: string;
}

export interface Purchase extends Money {
  merchant: string;
  paidAt: number;
  card: string | null;
}

export type PaymentField = 'merchant' | 'amount' | 'currency' | 'date' | 'card';

/** As an automation, the form or a hand-edited file gives it. */
export type Payment = Partial<Record<PaymentField, unknown>>;

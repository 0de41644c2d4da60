import { z } from 'zod';
import { valueOf, type Requests } from './requests';

export const spendingRequests: Requests = {
  async pay({ spending }, request) {
    const payment = z.record(z.string(), z.unknown()).parse(request);
    const { path, fields } = valueOf(await spending.logPayment(payment));
    return { path, amount: fields.amount, currency: fields.currency };
  },
};

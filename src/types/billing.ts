import type { Result } from './result';
import type { Signal } from './signal';

export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** As the store formats it. */
  price: string;
  /** 0 when this user is not eligible for a trial. */
  trialDays: number;
}

export interface Entitlement {
  plan: PlanId | 'none';
  state: 'trial' | 'active' | 'expired';
  expiresAt: number | null;
}

export type BillingFault = 'pending' | 'cancelled' | 'refused' | 'unreachable';

export interface Billing {
  getPlans(): Promise<Result<Plan[], BillingFault>>;
  purchase(plan: PlanId): Promise<Result<Entitlement, BillingFault>>;
  restore(): Promise<Result<Entitlement, BillingFault>>;
  getEntitlement(): Promise<Result<Entitlement, BillingFault>>;
  /** The store has news: a renewal, a refund, or a pending purchase approved. */
  changed: Signal;
}

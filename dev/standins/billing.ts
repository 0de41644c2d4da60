import { millisecondsInDay } from 'date-fns/constants';
import type { Billing, BillingFault, Entitlement, PlanId } from '@/types/billing';
import { succeed } from '@/types/result';
import { billingFailure } from '../../modules/billing/src/failures';
import type { BaseStandIns } from './base';

const OFFERS: Record<PlanId, { price: string; trialDays: number; days: number }> = {
  yearly: { price: '€39.99', trialDays: 7, days: 365 },
  monthly: { price: '€5.99', trialDays: 3, days: 30 },
};

export function createBilling({ keep, clock }: BaseStandIns) {
  const store = keep<{ entitlement: Entitlement; fault: BillingFault | null }>('store', {
    entitlement: { plan: 'none', state: 'expired', expiresAt: null },
    fault: null,
  });
  const isNewCustomer = () => store.getState().entitlement.plan === 'none';

  function setEntitlement(state: Entitlement['state'], plan: PlanId = 'yearly') {
    const days = { trial: OFFERS[plan].trialDays, active: OFFERS[plan].days, expired: 0 }[state];
    const entitlement = { plan, state, expiresAt: clock.now() + days * millisecondsInDay };
    store.setState({ entitlement });
    return entitlement;
  }

  const ifReachable = async <Value>(value: Value) =>
    store.getState().fault === 'unreachable' ? billingFailure('unreachable') : succeed(value);
  function getEntitlement() {
    const { entitlement } = store.getState();
    const isDue = entitlement.state !== 'expired' && (entitlement.expiresAt ?? 0) <= clock.now();
    return ifReachable(isDue ? setEntitlement('active', entitlement.plan as PlanId) : entitlement);
  }

  const billing: Billing = {
    getEntitlement,
    changed: { subscribe: (listener) => store.subscribe(() => listener()) },
    restore: getEntitlement,
    getPlans: () =>
      ifReachable(
        (['yearly', 'monthly'] as const).map((id) => ({
          id,
          price: OFFERS[id].price,
          trialDays: isNewCustomer() ? OFFERS[id].trialDays : 0,
        })),
      ),
    async purchase(plan) {
      const { fault } = store.getState();
      if (fault) return billingFailure(fault);
      return succeed(setEntitlement(isNewCustomer() ? 'trial' : 'active', plan));
    },
  };
  return { ...billing, store, setEntitlement };
}

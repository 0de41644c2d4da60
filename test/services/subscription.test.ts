import { afterEach, describe, expect, it, vi } from 'vitest';
import { createBilling } from '../../modules/billing/src/createBilling';
import { must, startPhone } from '../support/phone';

const DAY = 86_400_000;

describe('the subscription', () => {
  it('keeps the last entitlement while the store is unreachable, even past its date', async () => {
    const phone = await startPhone();
    phone.device.billing.store.setState({ fault: 'unreachable' });
    phone.device.billing.setEntitlement('expired');
    phone.device.clock.pass(400 * DAY);
    await phone.restart();
    expect(phone.services.subscription.isActive()).toBe(true);
    phone.device.billing.store.setState({ fault: null });
    await phone.returnToApp();
    expect(phone.services.subscription.isActive()).toBe(false);
  });

  it('is not undone by a slow check that began before the purchase', async () => {
    const phone = await startPhone();
    const { subscription } = phone.services;
    let answer;
    phone.device.billing.getEntitlement = () => new Promise((resolve) => (answer ??= resolve));
    const check = subscription.refresh();
    must(await subscription.purchase('monthly'));
    answer({ ok: true, value: { plan: 'none', state: 'expired', expiresAt: null } });
    await check;
    expect(subscription.entitlement.getState()).toMatchObject({ plan: 'monthly', state: 'active' });
  });
});

describe('the stores’ billing', () => {
  afterEach(() => vi.useRealTimers());

  function billingOn(native) {
    const memory = new Map();
    const products = [
      { id: 'starkept.monthly', price: '€6' },
      { id: 'starkept.yearly', price: '€40', trialPeriod: 'P1W' },
    ];
    return createBilling(
      {
        loadProducts: async () => products,
        purchase: async () => 'purchased',
        loadOwned: async () => [],
        ...native,
      },
      {
        getItem: async (key) => memory.get(key) ?? null,
        setItem: async (key, value) => void memory.set(key, value),
      },
    );
  }

  it('reads prices and trial eligibility', async () => {
    expect(must(await billingOn({}).getPlans())).toEqual([
      { id: 'yearly', price: '€40', trialDays: 7 },
      { id: 'monthly', price: '€6', trialDays: 0 },
    ]);
  });

  it('estimates the trial and the renewal where Play gives neither', async () => {
    const purchasedAt = new Date(2027, 0, 1).getTime();
    vi.setSystemTime(purchasedAt + DAY);
    const billing = billingOn({
      loadOwned: async () => [{ productId: 'starkept.yearly', purchasedAt }],
    });
    expect(must(await billing.purchase('yearly'))).toEqual({
      plan: 'yearly',
      state: 'trial',
      expiresAt: purchasedAt + 7 * DAY,
    });
    vi.setSystemTime(purchasedAt + 8 * DAY);
    expect(must(await billing.getEntitlement())).toMatchObject({
      state: 'active',
      expiresAt: new Date(2028, 0, 8).getTime(),
    });
  });

  it('tells a failed check from an empty one, and calls an unconfirmed purchase pending', async () => {
    const offline = billingOn({ loadOwned: () => Promise.reject(new Error('offline')) });
    expect((await offline.getEntitlement()).reason).toBe('unreachable');
    expect(must(await billingOn({}).getEntitlement()).state).toBe('expired');
    expect((await billingOn({}).purchase('monthly')).reason).toBe('pending');
  });
});

import { z } from 'zod';
import type { Entitlement, PlanId } from '@/types/billing';
import type { Device } from '@/types/device';
import { fail, type Result } from '@/types/result';
import { onComingToFront, within } from '../lifecycle';
import type { Settings } from '../settings';
import { storageFailure } from '../storageFailure';

export const READ_ONLY = fail(
  'readOnly',
  'Starkept is read-only without a subscription. Your notes are still here to read.',
);

const NOTHING_TO_RESTORE = fail(
  'nothingToRestore',
  'There is nothing to restore: this store account has no current Starkept subscription.',
);

/** How long a launch waits for the store before it goes on read-only. */
const FIRST_CHECK_MS = 1000;
const NEVER_SUBSCRIBED: Entitlement = { plan: 'none', state: 'expired', expiresAt: null };

const entitlementSchema = z.object({
  plan: z.enum(['monthly', 'yearly', 'none']),
  state: z.enum(['trial', 'active', 'expired']),
  expiresAt: z.number().nullable(),
});

export type Subscription = Awaited<ReturnType<typeof loadSubscription>>;

export async function loadSubscription({ billing, lifecycle, clock }: Device, settings: Settings) {
  const entitlement = settings.define('entitlement', entitlementSchema, NEVER_SUBSCRIBED);
  // Only the store ends a subscription: a passed date may be a renewal that we have not heard of.
  const isActive = () => entitlement.getState().state !== 'expired';
  let purchases = 0;

  const keep = async (reply: Result<Entitlement>): Promise<Result<Entitlement>> =>
    reply.ok ? entitlement.set(reply.value).then(() => reply, storageFailure) : reply;

  async function refresh() {
    const purchasesBefore = purchases;
    const reply = await billing.getEntitlement();
    // A slow check must not undo a purchase made meanwhile.
    if (purchases === purchasesBefore) await keep(reply);
  }

  function acquire(reply: Result<Entitlement>) {
    if (reply.ok) purchases++;
    return keep(reply);
  }

  onComingToFront(lifecycle, refresh);
  billing.changed.subscribe(refresh);
  const firstCheck = refresh();
  if (!isActive()) await within(clock, FIRST_CHECK_MS, firstCheck);

  return {
    entitlement,
    isActive,
    refresh,
    getPlans: () => billing.getPlans(),
    purchase: async (plan: PlanId) => acquire(await billing.purchase(plan)),
    async restore() {
      const restored = await acquire(await billing.restore());
      return restored.ok && !isActive() ? NOTHING_TO_RESTORE : restored;
    },
  };
}

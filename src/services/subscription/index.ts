import { z } from 'zod';
import type { Entitlement } from '@/types/billing';
import type { Device } from '@/types/device';
import { fail } from '@/types/result';
import { onComingToFront } from '../lifecycle';
import type { Settings } from '../settings';

export const READ_ONLY = fail(
  'readOnly',
  'Starkept is read-only without a subscription. Your notes are still here to read.',
);

const NEVER_SUBSCRIBED: Entitlement = { plan: 'none', state: 'expired', expiresAt: null };

const entitlementSchema = z.object({
  plan: z.enum(['monthly', 'yearly', 'none']),
  state: z.enum(['trial', 'active', 'expired']),
  expiresAt: z.number().nullable(),
});

export type Subscription = Awaited<ReturnType<typeof loadSubscription>>;

export async function loadSubscription(
  { billing, lifecycle }: Pick<Device, 'billing' | 'lifecycle'>,
  settings: Settings,
) {
  const entitlement = settings.define('entitlement', entitlementSchema, NEVER_SUBSCRIBED);
  // Only the store ends a subscription: a passed date may be a renewal that we have not heard of.
  const isActive = () => entitlement.getState().state !== 'expired';

  async function refresh() {
    const checked = await billing.getEntitlement();
    if (checked.ok) await entitlement.set(checked.value);
  }

  onComingToFront(lifecycle, refresh);
  const firstCheck = refresh();
  if (!isActive()) await firstCheck;

  return { entitlement, isActive, refresh };
}

import { readPurchase } from '@/services/spending/purchaseFile';
import type { Note } from '@/types/note';
import { Banner } from '../common/Banner';
import { PurchaseRow } from './PurchaseRow';

export function PurchaseDetails({ note }: { note: Note }) {
  if (note.kind !== 'purchase') return null;
  const purchase = readPurchase(note);
  return purchase.ok ? (
    <PurchaseRow purchase={purchase.value} />
  ) : (
    <Banner tone="failed" title="Not counted in Spending" message={purchase.message} />
  );
}

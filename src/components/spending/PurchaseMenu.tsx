import { colors } from '@/constants/colors';
import type { ListedPurchase } from '@/services/spending/purchaseTable';
import { openNote } from '@/store/navigation';
import { useDeleteNote } from '@/store/notes';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { PurchaseRow } from './PurchaseRow';

export function PurchaseMenu({ purchase, onClose }: { purchase: ListedPurchase; onClose(): void }) {
  const deleteNote = useDeleteNote();
  const note = { id: purchase.noteId, kind: 'purchase', title: purchase.merchant } as const;
  const closeAnd = (act: (chosen: typeof note) => unknown) => () => {
    onClose();
    act(note);
  };
  return (
    <Sheet title="Purchase" onClose={onClose}>
      <PurchaseRow purchase={purchase} />
      <ListRow icon="document-text-outline" title="Open note" onPress={closeAnd(openNote)} />
      <ListRow
        icon="trash-outline"
        color={colors.red}
        title="Delete"
        onPress={closeAnd(deleteNote)}
      />
    </Sheet>
  );
}

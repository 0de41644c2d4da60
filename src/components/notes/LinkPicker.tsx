import { useServices } from '@/store/context';
import { quoted } from '@/store/notes';
import { reportFailure, showToast } from '@/store/toasts';
import type { NoteSummary } from '@/types/note';
import { NotePicker } from './NotePicker';

/** Links a note that is not being typed in: the link goes at its end. */
export function LinkPicker({ fromId, onClose }: { fromId: string; onClose(): void }) {
  const { links } = useServices();
  async function link(to: NoteSummary) {
    if (reportFailure(await links.add(fromId, to))) {
      showToast({ text: `Linked to ${quoted(to.title)}` });
    }
  }
  return <NotePicker fromId={fromId} onPick={link} onClose={onClose} />;
}

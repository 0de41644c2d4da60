import { usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { counted } from '@/services/text/counted';
import { useServices } from '@/store/context';
import { openNote, useIsSubscribed } from '@/store/navigation';
import { showToast } from '@/store/toasts';
import type { NoteSummary } from '@/types/note';
import { ShareSheet } from './ShareSheet';

function announce(note: NoteSummary, text: string) {
  const action = { label: 'Open', run: () => openNote(note) };
  if (note.status !== 'failed') showToast({ text, action });
  else showToast({ text: `Saved, but not read. ${note.problem ?? ''}`, tone: 'failed', action });
}

/** Shows each waiting share in turn, and says when a saved one has been read. */
export function CaptureHost() {
  const { capture, notes } = useServices();
  const pathname = usePathname();
  const isSubscribed = useIsSubscribed();
  const [putOff, setPutOff] = useState<string[]>([]);
  const waiting = useStore(capture.shares.waiting);
  const [share, ...others] = waiting.filter(({ id }) => isSubscribed || !putOff.includes(id));
  const beingRead = useRef(new Set<string>());

  useEffect(
    () =>
      notes.changed.subscribe(({ saved }) => {
        for (const note of saved) {
          const hasEnded = note.status !== 'processing' && beingRead.current.delete(note.id);
          if (hasEnded && !pathname.endsWith(note.id)) announce(note, `“${note.title}” is ready`);
        }
      }),
    [notes, pathname],
  );

  function onSaved(saved: NoteSummary[]) {
    const [first, second] = saved;
    for (const { id, status } of saved) if (status === 'processing') beingRead.current.add(id);
    if (first)
      announce(first, `Saved ${second ? counted(saved.length, 'note') : `“${first.title}”`}`);
  }

  if (!share || pathname === '/paywall') return null;
  return (
    <ShareSheet
      key={share.id}
      share={share}
      othersWaiting={others.length}
      onSaved={onSaved}
      onPutOff={() => setPutOff(waiting.map(({ id }) => id))}
    />
  );
}

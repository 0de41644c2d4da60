import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import type { Draft } from '@/types/library';
import type { Note } from '@/types/note';
import type { SystemUi } from '@/types/system';
import { useServices } from './context';
import { choose } from './dialogs';
import { useIsSubscribed } from './navigation';
import { reportFailure } from './toasts';

async function mayLeave(draft: Draft, systemUi: SystemUi): Promise<boolean> {
  Keyboard.dismiss();
  const saved = await draft.close();
  if (saved.ok) return true;
  const answer = await choose({
    title: 'This note is not saved',
    message: saved.message,
    choices: [
      { value: 'copy', label: 'Copy the text and leave' },
      { value: 'discard', label: 'Discard changes', destructive: true },
    ],
    cancelLabel: 'Keep editing',
  });
  if (answer === 'copy') await systemUi.copyText(draft.state.getState().text);
  if (answer) draft.abandon();
  return answer !== null;
}

function useIsDeleted(id: string | undefined): boolean {
  const { notes } = useServices();
  const [deletedId, setDeletedId] = useState<string | null>(null);
  useEffect(
    () =>
      notes.changed.subscribe(({ saved, removed }) => {
        if (id && removed.some((note) => note.id === id)) setDeletedId(id);
        if (saved.some((note) => note.id === id)) setDeletedId(null);
      }),
    [notes, id],
  );
  return deletedId === id;
}

/** Keeps a draft open for as long as its screen. However that is left, the text is saved first. */
export function useDraft(opened: Note | null) {
  const { openDraft, device, inBackground } = useServices();
  const navigation = useNavigation();
  const [draft, setDraft] = useState(() => openDraft(opened));
  const state = useStore(draft.state);
  // A subscription was bought, or the file can be read again.
  if (useIsSubscribed() && !state.note?.fault && !draft.editable) setDraft(openDraft(state.note));

  const hasUnsavedWords = state.status !== 'saved' && /\S/.test(state.text);
  usePreventRemove(hasUnsavedWords, async ({ data }) => {
    if (await mayLeave(draft, device.systemUi)) navigation.dispatch(data.action);
  });
  useEffect(() => () => inBackground(draft.close().then(reportFailure)), [draft, inBackground]);

  const isDeleted = useIsDeleted(state.note?.id) && !hasUnsavedWords;
  return { draft, state, isDeleted };
}

import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { router, useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Mood } from '@/constants/looks';
import { shorten } from '@/services/text/shorten';
import type { SearchHit } from '@/types/library';
import type { NoteKind, NoteSummary } from '@/types/note';
import { useServices } from './context';
import { confirm } from './dialogs';
import { isRecording } from './listen';
import { reportFailure, showToast } from './toasts';

export const PAGE_SIZE = 30;
const QUOTED_LENGTH = 48;

export type ListedNote = Pick<SearchHit, 'note'> & Partial<SearchHit>;

const FIRST_PAGE: { offset: number; after?: NoteSummary } = { offset: 0 };

export const quoted = (title: string) => `“${shorten(title, QUOTED_LENGTH)}”`;

/** The matches for `text`, or the newest notes when it is blank, a page at a time. */
export function useNoteList(text: string, kinds?: readonly NoteKind[]) {
  const { notes } = useServices();
  const words = text.trim();
  const query = useInfiniteQuery({
    queryKey: ['note-list', words, kinds],
    initialPageParam: FIRST_PAGE,
    async queryFn({ pageParam }): Promise<ListedNote[]> {
      const page = { ...pageParam, kinds, limit: PAGE_SIZE };
      return words ? notes.search(words, page) : (await notes.list(page)).map((note) => ({ note }));
    },
    getNextPageParam: (last, pages) =>
      last.length < PAGE_SIZE
        ? null
        : { offset: pages.length * PAGE_SIZE, after: last.at(-1)?.note },
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const pages = query.data?.pages;
  // A note saved between two pages can be in both.
  const rows = useMemo(() => pages && uniqBy(pages.flat(), ({ note }) => note.id), [pages]);
  function loadMore() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }
  return { query, rows, loadMore };
}

function whatDeletingDoes({ fault }: Partial<NoteSummary>, isBeingRecorded: boolean) {
  if (fault === 'missing') return 'Its file has already gone, so this is the last copy.';
  return `${isBeingRecorded ? 'The recording stops. ' : ''}Its file moves to .trash in your notes folder.`;
}

/** Asks, deletes and offers Undo. It resolves to whether the note was deleted. */
export function useDeleteNote() {
  const { notes, subscription, listen } = useServices();
  return async (note: Pick<NoteSummary, 'id' | 'title'> & Partial<NoteSummary>) => {
    if (!subscription.isActive()) {
      router.push('/paywall');
      return false;
    }
    const isSure = await confirm({
      title: `Delete ${quoted(note.title)}?`,
      message: whatDeletingDoes(note, isRecording(listen.state.getState(), note.id)),
      label: 'Delete',
      destructive: true,
    });
    if (!isSure) return false;
    const removed = await notes.remove(note.id);
    if (!reportFailure(removed)) return false;
    const run = () => void removed.value.undo().then(reportFailure);
    showToast({ text: `Deleted ${quoted(note.title)}`, action: { label: 'Undo', run } });
    return true;
  };
}

export const useFolderMood = () =>
  useStore(useServices().folder.state, ({ progress, problem }): Mood => {
    if (progress) return 'working';
    return problem ? 'failed' : 'resting';
  });

import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ListenState } from '@/types/listen';
import { useServices } from './context';
import { queryClient, useLive } from './live';

export const useListenState = <Part>(select: (state: ListenState) => Part) =>
  useStore(useServices().listen.state, select);

export const isRecording = ({ phase, meetingId }: ListenState, noteId: string) =>
  phase !== 'idle' && meetingId === noteId;

export const useIsBeingRecorded = (noteId: string) =>
  useListenState((state) => isRecording(state, noteId));

export function useSpeechLanguage() {
  const { listen, device } = useServices();
  const tag = useStore(listen.language);
  return { tag, name: device.recogniser.nameLanguage(tag) };
}

/** Why speech in this language cannot be recognised now, or null. */
export function useSpeechProblem(language: string) {
  const { speechChanged } = useServices().listen;
  const { data } = useLive(['speech', language], ({ listen }) => listen.peekSpeech(language), {
    follows: 'nothing',
  });
  useEffect(
    () =>
      speechChanged.subscribe(() => void queryClient.invalidateQueries({ queryKey: ['speech'] })),
    [speechChanged],
  );
  return data?.ok === false ? data : null;
}

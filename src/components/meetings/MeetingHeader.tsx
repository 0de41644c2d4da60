import type { ReactNode } from 'react';
import type { Mood } from '@/constants/looks';
import { dayAndTime } from '@/services/text/times';
import { useServices } from '@/store/context';
import type { NoteStatus } from '@/types/note';
import { BackButton, Header } from '../navigation/Header';
import type { MeetingProps } from './parts';

const MOODS: Record<NoteStatus, Mood> = {
  ready: 'resting',
  processing: 'working',
  failed: 'failed',
};

function lengthInWords(ms: number): string {
  if (ms < 60_000) return `${Math.floor(ms / 1000)} s`;
  const minutes = Math.round(ms / 60_000);
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`].filter(Boolean).join(' ');
}

export function MeetingHeader({ note, meeting, children }: MeetingProps & { children: ReactNode }) {
  const when = dayAndTime(note.createdAt, useServices().device.clock.now());
  return (
    <Header
      title="Meeting"
      status={meeting.durationMs > 0 ? `${when} · ${lengthInWords(meeting.durationMs)}` : when}
      mood={MOODS[note.status]}
      leading={<BackButton />}
      trailing={children}
    />
  );
}

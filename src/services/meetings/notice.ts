import type { Core } from '../core';
import { stageOf } from './file/facts';

export const noticeIdOf = (meetingId: string) => `meeting-${meetingId}`;

/** Notes are written only while the app is in front, so a meeting stopped elsewhere says so. */
export function notifyOfWaitingNotes({ notes, device, inBackground }: Core) {
  const recording = new Set<string>();

  async function follow(id: string) {
    const note = await notes.get(id);
    if (note && stageOf(note) === 'recording') return void recording.add(id);
    if (!recording.delete(id) || device.lifecycle.getState().inFront) return;
    // It shows on the lock screen, so it holds nothing of the meeting.
    await device.notifications.showNow({
      id: noticeIdOf(id),
      title: 'Meeting saved',
      body: 'Open Starkept to finish its notes.',
      route: `/meeting/${id}`,
    });
  }

  notes.changed.subscribe(({ saved }) => {
    for (const { id, kind, status } of saved) {
      if (kind === 'meeting' && status === 'processing') inBackground(follow(id));
    }
  });
}

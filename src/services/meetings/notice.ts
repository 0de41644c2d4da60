import type { Core } from '../core';
import { onComingToFront } from '../lifecycle';
import { stageOf } from './file/facts';

/** Notes are written only while the app is in front, so a meeting stopped elsewhere says so. */
export function notifyOfWaitingNotes({ notes, device, inBackground }: Core) {
  const recording = new Set<string>();

  async function follow(id: string) {
    const note = await notes.get(id);
    if (note && stageOf(note) === 'recording') return void recording.add(id);
    if (!recording.delete(id) || device.lifecycle.getState().inFront) return;
    const noticeId = `meeting-${id}`;
    const stop = onComingToFront(device.lifecycle, () => {
      stop();
      inBackground(device.notifications.dismiss(noticeId));
    });
    // It shows on the lock screen, so it holds nothing of the meeting.
    await device.notifications.showNow({
      id: noticeId,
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

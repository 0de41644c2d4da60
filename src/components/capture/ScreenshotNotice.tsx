import { router } from 'expo-router';
import { useStore } from 'zustand';
import type { StopReason } from '@/services/capture/screenshots';
import { counted } from '@/services/text/counted';
import { useServices } from '@/store/context';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { ProgressCard } from './ReadingStatus';

const CAUSES: Record<StopReason, string> = {
  denied: 'Starkept may not see your photos, so it cannot find new screenshots.',
  limited: 'Starkept may see only the photos you chose, and new screenshots are not among them.',
  revoked: 'Photo access was taken away, so Starkept cannot find new screenshots.',
};

/** How a backlog is going, or why screenshots are not being saved. Usually nothing. */
export function ScreenshotNotice() {
  const { capture, device } = useServices();
  const { screenshots } = capture;
  const stoppedBy = useStore(screenshots.stoppedBy);
  const holdUp = useStore(screenshots.holdUp);
  const progress = useStore(screenshots.progress);

  if (stoppedBy) {
    return (
      <Banner
        tone="failed"
        title="Screenshot saving is off"
        message={`${CAUSES[stoppedBy]} Allow access to all photos, then turn it on again.`}
      >
        <Chip selected label="Open Settings" onPress={device.permissions.openSettings} />
        <Chip label="Dismiss" onPress={() => screenshots.stoppedBy.set(null)} />
      </Banner>
    );
  }
  if (progress && progress.total > 1) {
    const { done, total } = progress;
    return (
      <ProgressCard label={`Reading screenshots… ${done} of ${total}`} fraction={done / total} />
    );
  }
  if (!holdUp) return null;
  const { count, message, reason } = holdUp;
  return (
    <Banner
      tone="waiting"
      title={`${count > 0 ? counted(count, 'screenshot') : 'Screenshots'} not saved yet`}
      message={message}
    >
      {reason === 'readOnly' ? (
        <Chip selected label="See plans" onPress={() => router.push('/paywall')} />
      ) : (
        <Chip selected label="Try again" onPress={screenshots.lookAgain} />
      )}
    </Banner>
  );
}

import { NOTICE_WORDS } from '@/services/listen/notices';
import { useServices } from '@/store/context';
import { useListenState } from '@/store/listen';
import type { ListenNotice } from '@/types/listen';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';

export function Notices() {
  const { listen } = useServices();
  const notices = useListenState((state) => state.notices);

  function waysOut(notice: ListenNotice) {
    const dismiss = (label: string) => (
      <Chip label={label} onPress={() => listen.dismissNotice(notice)} />
    );
    switch (notice) {
      case 'callSilent':
        return (
          <Chip
            label="Use the microphone"
            icon="mic-outline"
            onPress={() => listen.switchSource('mic')}
          />
        );
      case 'silence':
        return dismiss('Keep going');
      case 'callEnded':
      case 'ownVoiceMissing':
        return dismiss('OK');
      default:
        return null;
    }
  }

  return notices.map((notice) => (
    <Banner
      key={notice}
      tone="waiting"
      title={NOTICE_WORDS[notice].title}
      message={NOTICE_WORDS[notice].body}
    >
      {waysOut(notice)}
    </Banner>
  ));
}

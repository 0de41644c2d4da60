import { useStore } from 'zustand';
import type { Mood } from '@/constants/looks';
import { counted } from '@/services/text/counted';
import { useServices } from '@/store/context';
import { useLive } from '@/store/live';
import { useIsSubscribed } from '@/store/navigation';
import { IconButton } from '../common/IconButton';
import { Header } from '../navigation/Header';

interface Props {
  mood: Mood;
  /** Given once there is a conversation. */
  onClear?(): void;
}

export function AskHeader({ mood, onClear }: Props) {
  const { voice } = useServices();
  const isMuted = useStore(voice.isMuted);
  const { data: unread = 0 } = useLive(['unread'], ({ ask }) => ask.countUnread(), {
    follows: 'index',
  });
  const usual = onClear ? 'From your notes' : 'Answers come from your notes';
  const status = unread > 0 ? `${counted(unread, 'note')} still to read` : usual;
  const controls = (onClear || mood === 'listening') && (
    <>
      <IconButton
        label={isMuted ? 'Speak answers aloud' : 'Mute spoken answers'}
        icon={isMuted ? 'volume-mute-outline' : 'volume-medium-outline'}
        onPress={() => voice.isMuted.set(!isMuted)}
      />
      {onClear && <IconButton label="New conversation" icon="create-outline" onPress={onClear} />}
    </>
  );
  return (
    <Header
      title="Ask"
      status={useIsSubscribed() ? status : 'Read-only'}
      mood={mood}
      trailing={controls || undefined}
    />
  );
}

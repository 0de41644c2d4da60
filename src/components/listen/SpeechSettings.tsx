import { useState } from 'react';
import { useServices } from '@/store/context';
import { confirm } from '@/store/dialogs';
import { useSpeechLanguage } from '@/store/listen';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { LanguagePicker } from './LanguagePicker';
import { SpeechBanner } from './SpeechBanner';

/** Changes the language of recordings, the one under way included. */
export function SpeechLanguageSheet({ onClose }: { onClose(): void }) {
  const { listen, device } = useServices();
  const { tag: current } = useSpeechLanguage();

  async function pick(tag: string) {
    if (tag === current) return;
    const isAgreed =
      listen.liveText.getState().lines.length === 0 ||
      (await confirm({
        title: `Switch to ${device.recogniser.nameLanguage(tag)}?`,
        message: 'What has been recorded so far will be transcribed again in it.',
        label: 'Switch',
      }));
    if (isAgreed) await listen.language.set(tag);
  }

  return <LanguagePicker value={current} onPick={pick} onClose={onClose} />;
}

export function SpeechSettings() {
  const { tag, name } = useSpeechLanguage();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        icon="language-outline"
        title="Speech language"
        detail={name}
        trailing={<Icon name="chevron-forward" />}
        onPress={() => setIsPicking(true)}
      />
      <SpeechBanner language={tag} />
      {isPicking && <SpeechLanguageSheet onClose={() => setIsPicking(false)} />}
    </>
  );
}

import { useState } from 'react';
import { useSpeechLanguage } from '@/store/listen';
import { Chip } from '../common/Chip';
import { SpeechLanguageSheet } from './SpeechSettings';

/** `brief` leaves out the region. */
export function LanguageChip({ brief }: { brief?: boolean }) {
  const { name } = useSpeechLanguage();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Chip
        label={brief ? name.replace(/ \(.*/, '') : name}
        aria-label={`Speech language: ${name}`}
        icon={brief ? undefined : 'language-outline'}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <SpeechLanguageSheet onClose={() => setIsPicking(false)} />}
    </>
  );
}

import { useState } from 'react';
import { useServices } from '@/store/context';
import { choose } from '@/store/dialogs';
import { useSpeechProblem } from '@/store/listen';
import { reportFailure, showToast } from '@/store/toasts';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';

interface Props {
  language: string;
  /** Dictation, unlike a recording, is not kept for later. */
  isForDictation?: boolean;
}

/** Says why speech cannot become text yet, with the way out. It draws nothing when it can. */
export function SpeechBanner({ language, isForDictation }: Props) {
  const { listen, device } = useServices();
  const problem = useSpeechProblem(language);
  const [isDownloading, setIsDownloading] = useState(false);
  if (!problem) return null;

  async function download() {
    setIsDownloading(true);
    const result = await listen.downloadLanguage(language);
    setIsDownloading(false);
    if (!result.ok && result.reason === 'manual') {
      await choose({
        title: 'Add the language',
        message: result.message,
        choices: [],
        cancelLabel: 'OK',
      });
    } else if (reportFailure(result)) showToast({ text: result.value, tone: 'done' });
  }

  return (
    <Banner
      tone="waiting"
      message={
        isForDictation || problem.reason === 'denied'
          ? problem.message
          : `${problem.message} Recordings are kept, and transcribed afterwards.`
      }
    >
      {problem.reason === 'denied' ? (
        <Chip
          label="Open Settings"
          icon="settings-outline"
          onPress={device.permissions.openSettings}
        />
      ) : (
        problem.canDownload && (
          <Chip
            label={isDownloading ? 'Downloading…' : 'Download'}
            icon="download-outline"
            disabled={isDownloading}
            onPress={download}
          />
        )
      )}
    </Banner>
  );
}

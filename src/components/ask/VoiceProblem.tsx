import { useStore } from 'zustand';
import { useServices } from '@/store/context';
import type { VoiceFailure } from '@/types/voice';
import { Banner } from '../common/Banner';
import { SpeechBanner } from '../listen/SpeechBanner';

/** Why the microphone or the voice did not work, and the way out. */
export function VoiceProblem({ problem }: { problem: VoiceFailure | null }) {
  const language = useStore(useServices().listen.language);
  if (!problem) return null;
  const isSetUp = problem.reason !== 'denied' && problem.reason !== 'language';
  return isSetUp ? (
    <Banner message={problem.message} />
  ) : (
    <SpeechBanner language={language} isForDictation />
  );
}

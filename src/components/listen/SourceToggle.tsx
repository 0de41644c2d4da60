import type { LiveSource } from '@/types/listen';
import { Segmented } from '../common/Segmented';

const SOURCES = [
  { value: 'mic', label: 'Microphone' },
  { value: 'systemAudio', label: 'Call in other app' },
] as const;

export function SourceToggle(props: { value: LiveSource; onChange(source: LiveSource): void }) {
  return <Segmented label="Source" options={SOURCES} {...props} />;
}

import { useStore } from 'zustand';
import { useServices } from '@/store/context';
import { useListenState } from '@/store/listen';
import { Beacon } from '../beacon/Beacon';
import { Touchable } from '../common/Touchable';
import { PHASE_LOOKS } from './phases';

interface Props {
  label: string;
  size: number;
  onPress(): unknown;
}

/** The level changes ten times a second, so only this much is drawn again for it. */
export function RecordButton({ label, size, onPress }: Props) {
  const level = useStore(useServices().listen.level);
  const phase = useListenState((state) => state.phase);
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Beacon mood={PHASE_LOOKS[phase].mood} level={level} size={size} />
    </Touchable>
  );
}

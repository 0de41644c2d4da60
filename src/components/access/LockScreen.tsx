import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/store/context';
import { useListenState } from '@/store/listen';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen, ScreenBody } from '../common/Screen';

export function LockScreen() {
  const { lock, device } = useServices();
  const { inFront } = useStore(device.lifecycle);
  const isRecording = useListenState(({ phase }) => phase === 'recording');
  const { mutate: unlock, isIdle, data: result } = useMutation({ mutationFn: lock.unlock });
  useEffect(() => {
    if (inFront && isIdle) unlock();
  }, [inFront, isIdle, unlock]);

  return (
    <Screen>
      <ScreenBody>
        <EmptyState title="Starkept is locked" message="Use your face, fingerprint or passcode." />
        {isRecording && <Banner message="Listen is still recording." />}
        {result?.ok === false && <Banner tone="failed" message={result.message} />}
        <Button label="Unlock" icon="lock-open-outline" onPress={() => unlock()} />
      </ScreenBody>
    </Screen>
  );
}

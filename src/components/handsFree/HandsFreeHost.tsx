import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/store/context';
import { useIsSubscribed } from '@/store/navigation';
import { VoiceSheet } from './VoiceSheet';

export function HandsFreeHost() {
  const { voiceSheet } = useServices().handsFree;
  const open = useStore(voiceSheet.state);
  const isSubscribed = useIsSubscribed();

  useEffect(() => {
    if (!open || isSubscribed) return;
    voiceSheet.close();
    router.navigate('/paywall');
  }, [open, isSubscribed, voiceSheet]);

  return open && isSubscribed && <VoiceSheet key={open.id} {...open} onClose={voiceSheet.close} />;
}

import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '@/store/context';
import { goBack } from '@/store/navigation';

/** A link's way to the voice sheet, which then opens over whatever was on screen. */
export default function VoiceLink() {
  const { purpose, text = '' } = useLocalSearchParams();
  const { voiceSheet } = useServices().handsFree;
  useFocusEffect(
    useCallback(() => {
      goBack();
      voiceSheet.openWithDraft(purpose === 'remember' ? 'remember' : 'ask', String(text));
    }, [voiceSheet, purpose, text]),
  );
  return null;
}

import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { PHASE_LOOKS } from '@/components/listen/phases';
import { ReadyView } from '@/components/listen/ReadyView';
import { RecordingView } from '@/components/listen/RecordingView';
import { Header } from '@/components/navigation/Header';
import { colors } from '@/constants/colors';
import { useServices } from '@/store/context';
import { useListenState } from '@/store/listen';
import { goBack } from '@/store/navigation';
import { showToast } from '@/store/toasts';

const showMeeting = (id: string) => router.replace({ pathname: '/meeting/[id]', params: { id } });

export default function ListenScreen() {
  const { stopped } = useServices().listen;
  const phase = useListenState((state) => state.phase);
  const { mood, status } = PHASE_LOOKS[phase];

  useFocusEffect(
    useCallback(
      () =>
        stopped.subscribe(({ meetingId, remark }) => {
          if (remark) showToast({ text: remark });
          showMeeting(meetingId);
        }),
      [stopped],
    ),
  );

  const close = (
    <IconButton label="Close" icon="chevron-down" iconColor={colors.cyan} onPress={goBack} />
  );
  return (
    <Screen>
      <Header title="Listen" status={status} mood={mood} leading={close} />
      {phase === 'idle' || phase === 'starting' ? (
        <ReadyView onImported={showMeeting} />
      ) : (
        <RecordingView />
      )}
    </Screen>
  );
}

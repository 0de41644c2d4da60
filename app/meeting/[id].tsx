import { Redirect, useLocalSearchParams } from 'expo-router';
import { EmptyState, NotLoaded } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { MeetingDetail } from '@/components/meetings/MeetingDetail';
import { BackButton, Header } from '@/components/navigation/Header';
import { useMeetingNote } from '@/store/meetings';

export default function MeetingScreen() {
  const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
  const { query, note } = useMeetingNote(id);
  const atMs = at && Number(at) >= 0 ? Number(at) : null;

  if (note?.kind === 'meeting') return <MeetingDetail key={id} note={note} atMs={atMs} />;
  if (note) return <Redirect href={{ pathname: '/note/[id]', params: { id } }} />;
  return (
    <Screen>
      <Header
        title="Meeting"
        status={note === null ? 'Not found' : 'Opening'}
        leading={<BackButton />}
        trailing={null}
      />
      {note === null ? (
        <EmptyState
          icon="mic-off-outline"
          title="This meeting is gone"
          message="It has been deleted, or moved out of the notes folder."
        />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_TEXT_SCALE, space } from '@/constants/theme';
import { hasNotes } from '@/services/meetings/writing/keepEdits';
import { useServices } from '@/store/context';
import { useIsKeyboardUp } from '@/store/keyboard';
import { usePlayer } from '@/store/playback';
import type { Note } from '@/types/note';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';
import { NameChips } from '../notes/NameChips';
import { PlayerBar } from '../playback/PlayerBar';
import { MeetingHeader } from './MeetingHeader';
import { MeetingMenu } from './MeetingMenu';
import { MeetingTabs } from './MeetingTabs';
import { NotesTab } from './NotesTab';
import type { Tab } from './parts';
import { TranscriptTab } from './TranscriptTab';

export function MeetingDetail({ note, atMs }: { note: Note; atMs: number | null }) {
  const { meetings } = useServices();
  const meeting = useMemo(() => meetings.read(note), [meetings, note]);
  const player = usePlayer(meeting, atMs);
  const isKeyboardUp = useIsKeyboardUp();
  const [chosenTab, setTab] = useState<Tab | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const opensOnTranscript = atMs !== null || (meeting.stage === 'needsModel' && !hasNotes(meeting));
  const tab = chosenTab ?? (opensOnTranscript ? 'transcript' : 'summary');
  const shared = { note, meeting, player };

  function search(isOn: boolean) {
    setTab('transcript');
    setIsSearching(isOn);
  }

  return (
    <Screen>
      <MeetingHeader {...shared}>
        <MeetingMenu {...shared} />
      </MeetingHeader>
      {!isSearching && (
        <>
          <View style={styles.heading}>
            <AppText
              variant="display"
              role="heading"
              aria-level={2}
              numberOfLines={2}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {meeting.title}
            </AppText>
            <NameChips note={note} />
          </View>
          <MeetingTabs value={tab} onChange={setTab} />
        </>
      )}
      {tab === 'transcript' ? (
        <TranscriptTab {...shared} isSearching={isSearching} onSearching={search} />
      ) : (
        <NotesTab key={tab} {...shared} tab={tab} />
      )}
      {!!meeting.audioPath && meeting.durationMs > 0 && !isKeyboardUp && (
        <PlayerBar player={player} durationMs={meeting.durationMs} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
});

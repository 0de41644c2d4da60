import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ScreenshotNotice } from '@/components/capture/ScreenshotNotice';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { Header } from '@/components/navigation/Header';
import { ChipRow } from '@/components/notes/ChipRow';
import { FolderNotice } from '@/components/notes/FolderNotice';
import { Library } from '@/components/notes/Library';
import { SearchField } from '@/components/notes/SearchField';
import { ALL_KINDS, KIND_FILTERS } from '@/constants/notes';
import { space } from '@/constants/theme';
import { useServices } from '@/store/context';
import { useLive } from '@/store/live';
import { openNewNote, useIsSubscribed, useSubscribersOnly } from '@/store/navigation';
import { useFolderMood } from '@/store/notes';

export default function NotesScreen() {
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(ALL_KINDS);
  const subscribersOnly = useSubscribersOnly();
  const place = useStore(
    useServices().folder.state,
    ({ location }) => location?.name ?? 'App folder',
  );
  const count = useLive(['note-count'], ({ notes }) => notes.count()).data;
  const held = count === undefined ? place : `${count.toLocaleString('en')} in ${place}`;

  return (
    <Screen isTab>
      <Header
        title="Notes"
        status={useIsSubscribed() ? held : `Read-only · ${held}`}
        mood={useFolderMood()}
      />
      <View style={styles.controls}>
        <View style={styles.search}>
          <SearchField
            label="Search notes"
            value={text}
            onChangeText={setText}
            style={styles.fill}
          />
          <IconButton
            label="New note"
            icon="add"
            tone="primary"
            onPress={subscribersOnly(openNewNote)}
          />
        </View>
        <ChipRow role="radiogroup" aria-label="Kind of note">
          {KIND_FILTERS.map((option) => (
            <Chip
              key={option.label}
              role="radio"
              label={option.label}
              selected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ChipRow>
        <FolderNotice>
          <Chip label="Change folder" onPress={() => router.navigate('/settings')} />
        </FolderNotice>
        <ScreenshotNotice />
      </View>
      <Library text={text} filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  search: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
});

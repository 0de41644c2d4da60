import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ReadOnlyNotice } from '@/components/access/ReadOnlyNotice';
import { AppText } from '@/components/common/AppText';
import { NotLoaded } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { Graph } from '@/components/graph/Graph';
import { Header } from '@/components/navigation/Header';
import { ActionDock } from '@/components/notes/ActionDock';
import { FolderNotice } from '@/components/notes/FolderNotice';
import { space } from '@/constants/theme';
import { counted } from '@/services/text/counted';
import { useListenState } from '@/store/listen';
import { useLive } from '@/store/live';
import { openNewNote, useIsSubscribed, useSubscribersOnly } from '@/store/navigation';
import { useFolderMood } from '@/store/notes';

const openListen = () => router.push('/listen');

export default function HomeScreen() {
  const subscribersOnly = useSubscribersOnly();
  const query = useLive(['graph'], ({ graph }) => graph.load(), {
    keepPrevious: true,
    follows: 'index',
  });
  const contents = query.data;
  const isSubscribed = useIsSubscribed();
  // A recording outlives a subscription that lapses during it.
  const isListening = useListenState(({ phase }) => phase !== 'idle');
  const detail = isSubscribed ? counted(contents?.hubCount ?? 0, 'hub') : 'Read-only';

  return (
    <Screen isTab>
      <Header
        title="Starkept"
        status={contents ? `${counted(contents.noteCount, 'note')} · ${detail}` : 'Opening…'}
        mood={useFolderMood()}
      />
      {contents ? <Graph contents={contents} /> : <NotLoaded query={query} />}
      <View style={styles.notices}>
        {contents?.isPartial && (
          <AppText variant="secondary" centered>
            Showing your main hubs and newest notes. Tap a hub to reach the rest.
          </AppText>
        )}
        <FolderNotice />
        {!isSubscribed && <ReadOnlyNotice />}
      </View>
      <ActionDock
        wide={{
          label: 'Listen',
          icon: 'mic-outline',
          onPress: isListening ? openListen : subscribersOnly(openListen),
        }}
        round={{ label: 'New note', icon: 'add', onPress: subscribersOnly(openNewNote) }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { gap: space.sm, paddingHorizontal: space.lg } });

import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/store/context';
import type { Dot, Frame, GraphContents } from '@/types/graph';
import { Beacon } from '../beacon/Beacon';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ScreenBody } from '../common/Screen';
import { NameSheet } from '../notes/NameSheet';
import { NoteSheet } from './NoteSheet';
import { SkyView } from './SkyView';

export function Graph({ contents }: { contents: GraphContents }) {
  const { graph, inBackground } = useServices();
  const sky = useStore(graph.sky);
  const [frame, setFrame] = useState<Frame | null>(null);
  const [picked, setPicked] = useState<Dot | null>(null);
  const close = () => setPicked(null);
  const isFocused = useIsFocused();
  // A rebuilt index clears the sky, and may then give the very same contents.
  const isCleared = sky === null;
  useEffect(() => {
    if (!isFocused) return;
    inBackground(graph.arrange(contents));
    return graph.stopArranging;
  }, [graph, inBackground, contents, isFocused, isCleared]);

  if (contents.dots.length === 0) {
    return (
      <ScreenBody>
        <EmptyState title="Your brain is empty. Tap + or Listen to start." />
      </ScreenBody>
    );
  }
  return (
    <View
      // A hidden tab may measure as nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
      style={styles.frame}
    >
      {sky?.dots.length ? (
        frame && <SkyView sky={sky} frame={frame} onPick={setPicked} />
      ) : (
        <>
          <Beacon mood="working" />
          <AppText variant="secondary">Arranging your notes…</AppText>
        </>
      )}
      {picked?.hub && <NameSheet entity={picked.hub} onClose={close} />}
      {picked?.note && <NoteSheet note={picked.note} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

import { uniqBy } from 'es-toolkit/array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { KIND_LOOKS } from '@/constants/looks';
import { space } from '@/constants/theme';
import { dayAndTime } from '@/services/text/times';
import { useServices } from '@/store/context';
import { useLive } from '@/store/live';
import { askAbout, openNote, useSubscribersOnly } from '@/store/navigation';
import type { NoteSummary } from '@/types/note';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { NotLoaded } from '../common/EmptyState';
import { SectionLabel } from '../common/SectionLabel';
import { Sheet } from '../common/Sheet';
import { LinkedNotes } from '../notes/LinkedNotes';
import { LinkPicker } from '../notes/LinkPicker';
import { NameChips } from '../notes/NameChips';
import { NoteTile } from '../notes/NoteTile';

export function NoteSheet({ note, onClose }: { note: NoteSummary; onClose(): void }) {
  const { clock } = useServices().device;
  const subscribersOnly = useSubscribersOnly();
  const [isLinking, setIsLinking] = useState(false);
  const query = useLive(
    ['connected', note.id],
    async ({ links, names }) => {
      const linked = await Promise.all([links.outgoing(note.id), links.incoming(note.id)]);
      const notes = uniqBy(linked.flat(), ({ id }) => id);
      return { notes, isAlone: notes.length === 0 && (await names.ofNote(note.id)).length === 0 };
    },
    { follows: 'index' },
  );
  function leaveFor(go: (note: NoteSummary) => void, to = note) {
    onClose();
    go(to);
  }
  if (isLinking) return <LinkPicker fromId={note.id} onClose={() => setIsLinking(false)} />;

  return (
    <Sheet title={note.title} onClose={onClose}>
      <View style={styles.summary}>
        <NoteTile note={note} />
        <View style={styles.fill}>
          <AppText variant="control">{KIND_LOOKS[note.kind].label}</AppText>
          <AppText variant="time">{dayAndTime(note.updatedAt, clock.now())}</AppText>
        </View>
      </View>
      {!!(note.problem ?? note.snippet) && (
        <AppText color={note.problem ? colors.red : colors.textSoft} numberOfLines={3}>
          {note.problem ?? note.snippet}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button label="Open" onPress={() => leaveFor(openNote)} style={styles.grow} />
        <Button
          label="Link"
          icon="link-outline"
          tone="plain"
          onPress={subscribersOnly(() => setIsLinking(true))}
          style={styles.grow}
        />
        <Button
          label="Ask about this"
          icon="sparkles-outline"
          iconColor={colors.cyan}
          tone="plain"
          onPress={subscribersOnly(() => leaveFor(askAbout))}
          style={styles.grow}
        />
      </View>
      <SectionLabel>Connected</SectionLabel>
      <NameChips note={note} />
      {query.data ? (
        <LinkedNotes notes={query.data.notes} onPress={(other) => leaveFor(openNote, other)} />
      ) : (
        <NotLoaded query={query} />
      )}
      {query.data?.isAlone && (
        <AppText variant="secondary">
          Nothing yet. Notes join by themselves when they share a person, place or topic.
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
});

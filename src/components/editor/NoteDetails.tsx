import { StyleSheet, View } from 'react-native';
import { PROPERTY_NAME_WIDTH } from '@/constants/notes';
import { space } from '@/constants/theme';
import { propertiesOf } from '@/services/notes/properties';
import { clip } from '@/services/text/plainText';
import { useLive } from '@/store/live';
import type { Note } from '@/types/note';
import { ReminderDetails } from '../calendar/ReminderDetails';
import { NoteAttachments } from '../capture/NoteAttachments';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionLabel } from '../common/SectionLabel';
import { Markdown } from '../markdown/Markdown';
import { LinkedNotes } from '../notes/LinkedNotes';
import { NameChips } from '../notes/NameChips';
import { PurchaseDetails } from '../spending/PurchaseDetails';

const LONGEST_PROPERTY = 1000;

function Properties({ note }: { note: Note }) {
  const properties = propertiesOf(note);
  if (properties.length === 0) return null;
  return (
    <Card style={styles.properties}>
      {properties.map(([name, text]) => (
        <View key={name} style={styles.property}>
          <AppText variant="time" style={styles.name}>
            {name}
          </AppText>
          <View style={styles.fill}>
            <Markdown text={clip(text, LONGEST_PROPERTY)} path={note.path} />
          </View>
        </View>
      ))}
    </Card>
  );
}

/** What a note holds besides its text. */
export function NoteDetails({ note, hasTitle }: { note: Note; hasTitle: boolean }) {
  return (
    <>
      {!hasTitle && (
        <AppText variant="display" role="heading">
          {note.title}
        </AppText>
      )}
      {!note.ours && <Properties note={note} />}
      <NoteAttachments note={note} />
      <ReminderDetails note={note} />
      <PurchaseDetails note={note} />
    </>
  );
}

/** The names that a note mentions, and the notes that link to it. */
export function NoteConnections({ note }: { note: Note }) {
  const incoming =
    useLive(['incoming', note.id], ({ links }) => links.incoming(note.id)).data ?? [];
  return (
    <>
      <NameChips note={note} />
      {incoming.length > 0 && <SectionLabel>What links here</SectionLabel>}
      <LinkedNotes notes={incoming} />
    </>
  );
}

const styles = StyleSheet.create({
  properties: { paddingVertical: space.xs },
  property: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { width: PROPERTY_NAME_WIDTH },
  fill: { flex: 1 },
});

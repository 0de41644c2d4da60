import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/theme';
import { hasNotes } from '@/services/meetings/writing/keepEdits';
import { useServices } from '@/store/context';
import { askAbout, useSubscribersOnly } from '@/store/navigation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { CorrectButton } from './CorrectButton';
import { CorrectionSheet } from './CorrectionSheet';
import type { MeetingProps } from './parts';

export function Summary({ note, meeting }: MeetingProps) {
  const { meetings } = useServices();
  const ask = useSubscribersOnly()(() => askAbout(note));
  const [isCorrecting, setIsCorrecting] = useState(false);
  if (!hasNotes(meeting)) {
    const message =
      meeting.transcript.length > 0
        ? 'Too little was said to write notes from.'
        : 'No speech was heard in this recording.';
    return <EmptyState icon="mic-off-outline" title="Nothing to sum up" message={message} />;
  }
  return (
    <>
      <Card style={styles.card}>
        <AppText selectable style={styles.words}>
          {meeting.summary.replace(/\n/g, '\n\n') ||
            'No summary was written. The other tabs hold what was found.'}
        </AppText>
        <CorrectButton label="Correct the summary" onPress={() => setIsCorrecting(true)} />
      </Card>
      <Button
        label="Ask about this meeting"
        tone="plain"
        icon="sparkles-outline"
        iconColor={colors.cyan}
        onPress={ask}
      />
      {isCorrecting && (
        <CorrectionSheet
          title="Correct the summary"
          fields={{ summary: { label: 'Summary', value: meeting.summary, isLong: true } }}
          onSave={({ summary }) => meetings.correctSummary(note.id, summary)}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: 0 },
  words: { flex: 1, padding: space.md, paddingRight: 0 },
});

import { speakersOf, turnAround } from '@/services/meetings/turns';
import { useServices } from '@/store/context';
import { choose } from '@/store/dialogs';
import type { TranscriptSegment } from '@/types/meeting';
import { CorrectionSheet } from './CorrectionSheet';
import type { MeetingProps } from './parts';

interface Props extends MeetingProps {
  line: TranscriptSegment;
  onClose(): void;
}

export function LineSheet({ note, meeting: { transcript }, line, onClose }: Props) {
  const { meetings } = useServices();

  async function reachOfName(speaker: string) {
    const theirLines = transcript.filter((other) => other.speaker === line.speaker);
    const speaksElsewhere =
      theirLines.length > turnAround(transcript, transcript.indexOf(line)).length;
    if (!line.speaker || speaker === line.speaker || !speaksElsewhere) return 'here';
    return choose({
      title: 'Change the name everywhere?',
      message: `${line.speaker} also speaks elsewhere in this meeting.`,
      choices: [
        { value: 'here', label: 'Only here' },
        { value: 'everywhere', label: 'Everywhere' },
      ],
    });
  }

  return (
    <CorrectionSheet
      title="Correct this line"
      fields={{
        text: { label: 'Words', value: line.text, isLong: true },
        speaker: { label: 'Speaker', value: line.speaker, suggestions: speakersOf(transcript) },
      }}
      onSave={async (changes) => {
        const reach = await reachOfName(changes.speaker);
        return (
          reach &&
          meetings.correctLine(note.id, line, { ...changes, everywhere: reach === 'everywhere' })
        );
      }}
      onRemove={() => meetings.removeLine(note.id, 'transcript', line)}
      onClose={onClose}
    />
  );
}

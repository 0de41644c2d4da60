import { useState } from 'react';
import { colors } from '@/constants/colors';
import { isTranscribed } from '@/services/meetings/file/facts';
import { useServices } from '@/store/context';
import { confirm } from '@/store/dialogs';
import { askAbout, goBack, useSubscribersOnly } from '@/store/navigation';
import { useDeleteNote } from '@/store/notes';
import { reportFailure, showToast } from '@/store/toasts';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { LanguagePicker } from '../listen/LanguagePicker';
import { LinkPicker } from '../notes/LinkPicker';
import { CorrectionSheet } from './CorrectionSheet';
import type { MeetingProps } from './parts';

const TRANSCRIBE_AGAIN = {
  title: 'Replace the transcript?',
  message:
    'Corrected lines and speakers’ names go with it. The notes are then written again, keeping your edits to them.',
  label: 'Transcribe again',
};

const DELETE_AUDIO = {
  title: 'Delete the audio?',
  message: 'The notes and the transcript stay. The audio cannot be brought back.',
  label: 'Delete audio',
  destructive: true,
};

export function MeetingMenu({ note, meeting }: MeetingProps) {
  const { meetings, listen } = useServices();
  const deleteNote = useDeleteNote();
  const subscribersOnly = useSubscribersOnly();
  const [open, setOpen] = useState<'menu' | 'rename' | 'link' | 'language' | null>(null);
  const close = () => setOpen(null);
  const closing = (action: () => unknown) => () => {
    close();
    action();
  };
  const editing = (action: () => unknown) => closing(subscribersOnly(action));
  const isAtRest = note.status !== 'processing';
  const hasTranscript = isTranscribed(meeting.stage);

  async function transcribeAgain(language: string) {
    if (await confirm(TRANSCRIBE_AGAIN))
      reportFailure(await listen.transcribeAgain(note.id, language));
  }

  async function deleteAudio() {
    if ((await confirm(DELETE_AUDIO)) && reportFailure(await meetings.deleteAudio(note.id))) {
      showToast({ text: 'Audio deleted', tone: 'done' });
    }
  }

  const deleteMeeting = async () => (await deleteNote(note)) && goBack();

  return (
    <>
      <IconButton label="More" icon="ellipsis-horizontal" onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <Sheet title={meeting.title} onClose={close}>
          <ListRow
            icon="sparkles-outline"
            title="Ask about this"
            onPress={editing(() => askAbout(note))}
          />
          <ListRow
            icon="link-outline"
            title="Link to a note"
            onPress={editing(() => setOpen('link'))}
          />
          <ListRow icon="text-outline" title="Rename" onPress={editing(() => setOpen('rename'))} />
          <ListRow
            icon="share-outline"
            title="Share as Markdown"
            onPress={closing(() => meetings.shareAsMarkdown(note).then(reportFailure))}
          />
          {isAtRest && hasTranscript && (
            <ListRow
              icon="refresh-outline"
              title="Write the notes again"
              detail="Your edits are kept"
              onPress={editing(() => meetings.writeAgain(note).then(reportFailure))}
            />
          )}
          {meeting.stage !== 'recording' && !!meeting.audioPath && (
            <ListRow
              icon="language-outline"
              title="Transcribe again"
              detail="In this or another language"
              onPress={editing(() => setOpen('language'))}
            />
          )}
          {hasTranscript && !!meeting.audioPath && (
            <ListRow
              icon="volume-mute-outline"
              color={colors.red}
              title="Delete the audio"
              onPress={editing(deleteAudio)}
            />
          )}
          <ListRow
            icon="trash-outline"
            color={colors.red}
            title="Delete the meeting"
            onPress={editing(deleteMeeting)}
          />
        </Sheet>
      )}
      {open === 'rename' && (
        <CorrectionSheet
          title="Rename"
          fields={{ title: { label: 'Title', value: meeting.title } }}
          onSave={({ title }) => meetings.rename(note.id, title)}
          onClose={close}
        />
      )}
      {open === 'link' && <LinkPicker fromId={note.id} onClose={close} />}
      {open === 'language' && (
        <LanguagePicker value={meeting.language} onPick={transcribeAgain} onClose={close} />
      )}
    </>
  );
}

import { useState } from 'react';
import { Keyboard } from 'react-native';
import { toggleTask, type Task } from '@/services/editor/rows';
import { textAfterTitle } from '@/services/markdown/noteFile';
import { useDraft } from '@/store/draft';
import { askAbout, goBack, useSubscribersOnly } from '@/store/navigation';
import { useDeleteNote } from '@/store/notes';
import { reportFailure } from '@/store/toasts';
import type { Note, TextRange } from '@/types/note';
import { Chip } from '../common/Chip';
import { Screen } from '../common/Screen';
import { MarkdownPage } from '../markdown/MarkdownPage';
import { ActionDock } from '../notes/ActionDock';
import { LinkPicker } from '../notes/LinkPicker';
import { NoteMenu } from '../notes/NoteMenu';
import { EditorHeader } from './EditorHeader';
import { NoteAbsent } from './NoteAbsent';
import { NoteConnections, NoteDetails } from './NoteDetails';
import { DraftNotice, Notice } from './Notices';
import { Writing } from './Writing';

interface Props {
  /** Null for a new note. */
  opened: Note | null;
  /** The place to highlight and scroll to. */
  range?: TextRange;
  /** Words from an outside link. They are not saved until the user keeps or changes them. */
  offered?: string;
}

export function Editor({ opened, range, offered }: Props) {
  const { draft, state, isDeleted } = useDraft(opened);
  const subscribersOnly = useSubscribersOnly();
  const deleteNote = useDeleteNote();
  const [offer, setOffer] = useState(offered);
  const [writingAt, setWritingAt] = useState(opened ? null : (offered?.length ?? 0));
  const [sheet, setSheet] = useState<'menu' | 'link' | null>(null);
  if (isDeleted) return <NoteAbsent />;

  const { note } = state;
  const text = offer || state.text;
  const hasTitle = textAfterTitle({ body: text, ours: note?.ours ?? true }).length < text.length;
  const closeSheet = () => setSheet(null);

  function change(typed: string) {
    setOffer(undefined);
    draft.setText(typed);
  }

  function keep(words: string) {
    change(words);
    void draft.save();
  }

  function read() {
    keep(text);
    setWritingAt(null);
  }

  function openMenu() {
    Keyboard.dismiss();
    void draft.save();
    setSheet('menu');
  }

  async function ask() {
    if (note && reportFailure(await draft.save())) askAbout(note);
  }

  async function remove() {
    if (!note || !(await deleteNote(note))) return;
    draft.abandon();
    goBack();
  }

  return (
    <Screen>
      <EditorHeader
        state={state}
        isEditable={draft.editable}
        onDone={writingAt === null ? undefined : read}
        onMenu={openMenu}
      />
      <DraftNotice draft={draft} onRemove={remove} />
      {!!offer && (
        <Notice message="These words came from a link. Nothing is saved until you keep or change them.">
          <Chip label="Keep" selected onPress={() => keep(offer)} />
        </Notice>
      )}
      {writingAt === null ? (
        <MarkdownPage
          body={text}
          path={note?.path ?? ''}
          hasTitle={hasTitle}
          highlight={text === opened?.body ? range : undefined}
          onToggle={subscribersOnly((task: Task) => keep(toggleTask(text, task)))}
          onEditAt={draft.editable ? setWritingAt : undefined}
          above={<>{note && <NoteDetails note={note} hasTitle={hasTitle} />}</>}
          below={note && <NoteConnections note={note} />}
        />
      ) : (
        <Writing {...{ note, text, hasTitle }} startAt={writingAt} onChange={change} />
      )}
      {writingAt === null && (draft.editable || !note?.fault) && (
        <ActionDock
          wide={{
            label: 'Ask about this',
            icon: 'sparkles-outline',
            onPress: subscribersOnly(ask),
          }}
          round={{
            label: 'Edit',
            icon: 'create-outline',
            onPress: subscribersOnly(() => setWritingAt(text.length)),
          }}
        />
      )}
      {note && sheet === 'menu' && (
        <NoteMenu
          note={note}
          onAsk={ask}
          onLink={() => setSheet('link')}
          onDelete={remove}
          onClose={closeSheet}
        />
      )}
      {note && sheet === 'link' && <LinkPicker fromId={note.id} onClose={closeSheet} />}
    </Screen>
  );
}

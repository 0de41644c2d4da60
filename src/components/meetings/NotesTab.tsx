import { hasNotes } from '@/services/meetings/writing/keepEdits';
import { ScreenBody } from '../common/Screen';
import { ItemList } from './ItemList';
import { MeetingProblem } from './MeetingProblem';
import { NeedsModel } from './NeedsModel';
import { OwnNotes } from './OwnNotes';
import type { PlayingProps, Tab } from './parts';
import { Summary } from './Summary';
import { WritingNotes } from './WritingNotes';

type Props = PlayingProps & { tab: Exclude<Tab, 'transcript'> };

function WrittenNotes({ tab, ...shared }: Props) {
  const { note, meeting } = shared;
  if (note.status === 'processing') return <WritingNotes {...shared} />;
  if (!hasNotes(meeting)) {
    if (meeting.problem) return null;
    if (meeting.stage === 'needsModel') return <NeedsModel {...shared} />;
  }
  return tab === 'summary' ? <Summary {...shared} /> : <ItemList {...shared} list={tab} />;
}

/** Any tab but the transcript. */
export function NotesTab(props: Props) {
  return (
    <ScreenBody>
      <MeetingProblem {...props} />
      <WrittenNotes {...props} />
      {props.tab === 'summary' && <OwnNotes {...props} />}
    </ScreenBody>
  );
}

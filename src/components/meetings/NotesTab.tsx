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

/** What stands in place of notes that have not been written. A problem has its own banner. */
function placeholderFor(shared: PlayingProps) {
  const { note, meeting } = shared;
  if (note.status === 'processing') return <WritingNotes {...shared} />;
  if (hasNotes(meeting)) return null;
  if (meeting.problem) return <></>;
  return meeting.stage === 'needsModel' ? <NeedsModel {...shared} /> : null;
}

/** Any tab but the transcript. */
export function NotesTab({ tab, ...shared }: Props) {
  const problem = shared.meeting.problem ? <MeetingProblem {...shared} /> : null;
  const placeholder = placeholderFor(shared);
  if (tab !== 'summary' && !placeholder) return <ItemList {...shared} list={tab} above={problem} />;
  const top = (
    <>
      {problem}
      {placeholder ?? <Summary {...shared} />}
    </>
  );
  return tab === 'summary' ? <OwnNotes {...shared} above={top} /> : <ScreenBody>{top}</ScreenBody>;
}

import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { openSampleLibrary } from '../sample';
import { AssistantSection } from './AssistantSection';
import { CalendarSection } from './CalendarSection';
import { CaptureSection } from './CaptureSection';
import { Action } from './controls';
import { FilesSection } from './FilesSection';
import { ListenSection } from './ListenSection';
import { LockSection } from './LockSection';
import { ModelSection } from './ModelSection';
import { PermissionsSection } from './PermissionsSection';
import { PhoneSection } from './PhoneSection';
import { StoreSection } from './StoreSection';
import { VoiceSection } from './VoiceSection';
import { useWorld, WorldContext, type World } from './world';

function Panel() {
  const world = useWorld();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        className="handle"
        aria-label="Control panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        {isOpen ? '›' : '‹'}
      </button>
      <div className="sheet">
        <h2>Outside the phone</h2>
        <p>
          The screens, services, Markdown and SQLite index are the real ones. The model, microphone,
          store and the rest of the phone are simulated.
        </p>
        <Action
          primary
          label="Open the sample library"
          run={() => openSampleLibrary(world).then(() => setIsOpen(false))}
        />
        <ul>
          <li>Ask “What did we decide about prices?”</li>
          <li>Tell Ask “Remember the bins go out on Tuesday”</li>
          <li>Tap Listen, then the beacon: a sample meeting plays</li>
          <li>Drag the graph, and tap Lisbon</li>
        </ul>
        <ListenSection />
        <VoiceSection />
        <AssistantSection />
        <CaptureSection />
        <CalendarSection />
        <ModelSection />
        <FilesSection />
        <PermissionsSection />
        <StoreSection />
        <LockSection />
        <PhoneSection />
      </div>
    </>
  );
}

export function mountPanel(world: World) {
  const container = document.getElementById('panel');
  if (!container) return;
  createRoot(container).render(
    <WorldContext value={world}>
      <Panel />
    </WorldContext>,
  );
}

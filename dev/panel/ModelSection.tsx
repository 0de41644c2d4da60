import { useStore } from 'zustand';
import type { ModelState } from '../standins/intelligence';
import { Choice, Section, Toggle } from './controls';
import { useWorld } from './world';

const STATES: Record<ModelState, string> = {
  ready: 'Ready',
  switchedOff: 'Switched off',
  phone: 'Not on this phone',
  downloading: 'Downloading',
  language: 'Unsupported language',
  busy: 'Busy',
  refused: 'Refusing',
  garbled: 'Replying with rubbish',
  hanging: 'Hanging',
};

export function ModelSection() {
  const { device, services } = useWorld();
  const { switches } = device.intelligence;
  const state = useStore(switches);
  function change(changes: Partial<typeof state>) {
    switches.setState(changes);
    // On a phone, the user would now come back from Settings.
    services.queue.wake();
  }
  return (
    <Section title="Intelligence">
      <Choice
        label="Model"
        value={state.model}
        options={STATES}
        onChange={(model) => change({ model })}
      />
      <Toggle
        label="Embedder (Android has none)"
        value={state.hasEmbedder}
        onChange={(hasEmbedder) => change({ hasEmbedder })}
      />
    </Section>
  );
}

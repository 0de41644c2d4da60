import { useStore } from 'zustand';
import { Action, Prompt, Section, Toggle } from './controls';
import { useWorld } from './world';

export function VoiceSection() {
  const { dictation, speaker } = useWorld().device;
  const { hasVoice, spoken } = useStore(speaker.state);
  return (
    <Section title="Ask’s microphone">
      <p>Give the words here, then tap the microphone in Ask.</p>
      <Prompt label="Words to dictate" action="Say" onSend={dictation.say} />
      <Action label="Interrupt the dictation" run={dictation.interrupt} />
      <Toggle
        label="The phone has an offline voice"
        value={hasVoice}
        onChange={(value) => speaker.state.setState({ hasVoice: value })}
      />
      {spoken.length > 0 && <p>Said aloud: {spoken.at(-1)}</p>}
    </Section>
  );
}

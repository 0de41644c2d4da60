import { useStore } from 'zustand';
import { encodeWav } from '@/services/listen/wav';
import { restart } from '../browser/host';
import { loadSampleMeeting } from '../browser/listen';
import { addressOf } from '../standins/addresses';
import { HABITS } from '../standins/listen/recogniser';
import { Action, Choice, Prompt, Section, Toggle } from './controls';
import { useWorld } from './world';

const SHARING = { shared: 'Is shared', withheld: 'Is withheld', declined: 'Is refused' };

async function downloadSample() {
  const link = {
    href: addressOf(encodeWav(await loadSampleMeeting())),
    download: 'Sample meeting.wav',
  };
  Object.assign(document.createElement('a'), link).click();
}

export function ListenSection() {
  const { device, services } = useWorld();
  const { microphone, systemAudio, recogniser } = device;
  const { isTaken, canResume, opensOnSample } = useStore(microphone.state);
  const { isOpen: isInCall, sharing } = useStore(systemAudio.state);
  const { habit, installed } = useStore(recogniser.switches);
  const language = useStore(services.listen.language);
  const room = isInCall ? systemAudio : microphone;

  function setInstalled(isInstalled: boolean) {
    const others = installed.filter((tag) => tag !== language);
    recogniser.switches.setState({ installed: isInstalled ? [...others, language] : others });
    // As if the user had come back from the phone's settings.
    device.lifecycle.setState({ inFront: false });
    device.lifecycle.setState({ inFront: true });
  }

  return (
    <Section title="Listen">
      <p>
        The recogniser here understands only the sample meeting and typed lines, which are hummed.
      </p>
      <Toggle
        label="Listen opens on the sample meeting"
        value={opensOnSample}
        onChange={(opensOnSample) => microphone.state.setState({ opensOnSample })}
      />
      <Action
        label="Play the sample meeting"
        run={async () => room.play(await loadSampleMeeting())}
      />
      <Action label="Download it, to import" run={downloadSample} />
      <Action label="Quiet the room" run={room.hush} />
      <Prompt label="Say in the room" action="Speak" onSend={(text) => room.say(text, language)} />
      <Choice
        label="Recogniser"
        value={habit}
        options={HABITS}
        onChange={(habit) => recogniser.switches.setState({ habit })}
      />
      <Toggle
        label="The speech language is on the phone"
        value={installed.includes(language)}
        onChange={setInstalled}
      />
      <Toggle label="A call has the microphone" value={isTaken} onChange={microphone.setTaken} />
      <Toggle
        label="The microphone can be taken back"
        value={canResume}
        onChange={(canResume) => microphone.state.setState({ canResume })}
      />
      <Choice
        label="Other apps’ audio"
        value={sharing}
        options={SHARING}
        onChange={(sharing) => systemAudio.state.setState({ sharing })}
      />
      <Action label="Change headset" run={microphone.changeHeadset} />
      <Action label="End sharing" run={systemAudio.endSharing} />
      <Action label="Stop from the notification" run={microphone.pressStopInNotification} />
      <Action label="Kill while recording" run={restart} />
    </Section>
  );
}

import { pickFromComputer, toOutsideFile } from '../browser/systemUi';
import { loadBoardingPass } from '../sample/captures';
import { Action, Prompt, Section } from './controls';
import { useWorld } from './world';

const BACKLOG = 20;

export function CaptureSection() {
  const { photos, lifecycle, shareIn } = useWorld().device;

  async function screenshotFiles() {
    for (const file of await pickFromComputer({ accept: 'image/*', multiple: true })) {
      await photos.takeScreenshot(new Uint8Array(await file.arrayBuffer()));
    }
  }

  async function screenshotWhileAway() {
    const picture = await loadBoardingPass();
    lifecycle.setState({ inFront: false });
    await Promise.all(Array.from({ length: BACKLOG }, () => photos.takeScreenshot(picture)));
    lifecycle.setState({ inFront: true });
  }

  async function shareFiles() {
    const files = await Promise.all(
      (await pickFromComputer({ multiple: true })).map(toOutsideFile),
    );
    if (files.length > 0) shareIn({ files, sourceApp: 'Files' });
  }

  return (
    <Section title="Screenshots and sharing">
      <p>Turn on Save screenshots in Settings first. Text is really read, by Tesseract.</p>
      <Action
        label="Screenshot a boarding pass"
        run={async () => photos.takeScreenshot(await loadBoardingPass())}
      />
      <Action label="Screenshot from a file…" run={screenshotFiles} />
      <Action label={`Take ${BACKLOG} while away`} run={screenshotWhileAway} />
      <Action label="Share files…" run={shareFiles} />
      <Prompt
        label="Text or a link"
        action="Share"
        onSend={(text) => shareIn({ text, sourceApp: 'Browser' })}
      />
    </Section>
  );
}

import { router } from 'expo-router';
import { useStore } from 'zustand';
import { KIND_LOOKS } from '@/constants/looks';
import { storageFailure } from '@/services/storageFailure';
import { counted } from '@/services/text/counted';
import { useServices } from '@/store/context';
import { confirm } from '@/store/dialogs';
import { openNote, useSubscribersOnly } from '@/store/navigation';
import { reportFailure, showToast } from '@/store/toasts';
import { Icon } from '../common/Icon';
import { ListRow, SwitchRow } from '../common/ListRow';
import { ScreenshotNotice } from './ScreenshotNotice';

const { icon, color } = KIND_LOOKS.screenshot;

const EXPLANATION = {
  title: 'Turn screenshots into notes?',
  message:
    'From now on, each screenshot you take becomes a note that you can search and ask about. Its text is read on this phone.\n\nTo notice them, Starkept needs access to all photos. It opens only screenshots.',
  label: 'Turn on',
  cancelLabel: 'Not now',
};

const sayNotStored = (error: unknown) => reportFailure(storageFailure(error));

export function ScreenshotSettings() {
  const { screenshots } = useServices().capture;
  const isOn = useStore(screenshots.savingSince) !== null;
  const subscribersOnly = useSubscribersOnly();

  const turnOn = subscribersOnly(async () => {
    if (await confirm(EXPLANATION)) await screenshots.turnOn().catch(sayNotStored);
  });

  const addOlder = subscribersOnly(async () => {
    const added = await screenshots.addOlder();
    if (!reportFailure(added)) return;
    const [first, second] = added.value;
    if (!first) return;
    showToast({
      text: `Saved ${counted(added.value.length, 'screenshot')}`,
      action: { label: 'Open', run: () => (second ? router.navigate('/notes') : openNote(first)) },
    });
  });

  return (
    <>
      <SwitchRow
        icon={icon}
        color={color}
        title="Save screenshots"
        detail={isOn ? 'Each new one becomes a note' : 'Turn new ones into searchable notes'}
        isOn={isOn}
        onChange={(wanted) => (wanted ? turnOn() : screenshots.turnOff().catch(sayNotStored))}
      />
      <ScreenshotNotice />
      <ListRow
        icon="images-outline"
        color={color}
        title="Add older screenshots"
        detail="Pick them from your photos"
        trailing={<Icon name="chevron-forward" />}
        onPress={addOlder}
      />
    </>
  );
}

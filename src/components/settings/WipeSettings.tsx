import { colors } from '@/constants/colors';
import type { WipeOptions } from '@/services/ownership/wipe';
import { useServices } from '@/store/context';
import { choose, confirm } from '@/store/dialogs';
import { reportFailure, showToast } from '@/store/toasts';
import { useIsWiping, useWipe } from '@/store/wipe';
import type { VaultLocation } from '@/types/storage';
import { ListRow } from '../common/ListRow';

const WHAT_GOES =
  'recordings, pictures, search index, notifications, mirrored calendar events and settings';

async function askWhatToWipe(location: VaultLocation): Promise<WipeOptions | null> {
  const notes = location ? 'any notes and trash in the app folder' : 'notes and trash';
  const isSure = await confirm({
    title: 'Wipe all data?',
    message: `This deletes for good what Starkept made on this phone: ${notes}, ${WHAT_GOES}. Your subscription and other apps’ files stay.`,
    label: location ? 'Continue' : 'Wipe everything',
    destructive: true,
  });
  if (!isSure) return null;
  if (!location) return { deleteFromPickedFolder: false };
  const choice = await choose({
    title: `And the notes in “${location.name}”?`,
    message:
      'If that folder is synced, deleting Starkept’s notes from it deletes them on your other devices too. Other apps’ files there are never touched.',
    choices: [
      { value: 'keep', label: 'Keep them, wipe the rest' },
      { value: 'delete', label: 'Delete them too', destructive: true },
    ],
  });
  return choice && { deleteFromPickedFolder: choice === 'delete' };
}

export function WipeSettings() {
  const { folder } = useServices();
  const wipe = useWipe();
  const isWiping = useIsWiping();

  async function askAndWipe() {
    const options = await askWhatToWipe(folder.state.getState().location);
    if (!options || !reportFailure(await wipe(options))) return;
    showToast({ text: 'Everything has been wiped' });
  }

  return (
    <ListRow
      icon="trash-outline"
      color={colors.red}
      title="Wipe data"
      detail={isWiping ? 'Wiping…' : 'Remove everything that Starkept made'}
      onPress={isWiping ? undefined : askAndWipe}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '@/constants/colors';
import type { Services } from '@/services/createServices';
import { storageFailure } from '@/services/storageFailure';
import { useServices } from '@/store/context';
import { choose } from '@/store/dialogs';
import { quoted } from '@/store/notes';
import { reportFailure, showToast } from '@/store/toasts';
import type { VaultLocation } from '@/types/storage';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { FolderNotice } from './FolderNotice';

const SYNC_WARNING =
  'If another service syncs this folder, your notes go with it and leave this phone. Recordings and pictures stay here.';

const BRING_OR_LEAVE = [
  { value: 'bring', label: 'Bring my notes' },
  { value: 'leave', label: 'Leave them behind' },
] as const;

type Place = 'app' | 'picked';

const nameOf = (location: VaultLocation) => (location ? quoted(location.name) : 'the app folder');

async function askAndMove({ folder, notes }: Services, to: VaultLocation) {
  const from = folder.state.getState().location;
  const canBring = !folder.state.getState().problem && (await notes.count()) > 0;
  const offer = `${from ? 'The notes made in Starkept' : 'Your notes'} can move with you. Each copy is checked before its original is removed.`;
  const place = to ? SYNC_WARNING : 'The app folder stays on this phone.';
  const answer = await choose({
    title: `Keep notes in ${nameOf(to)}?`,
    message: canBring ? `${place}\n\n${offer}` : place,
    choices: canBring ? [...BRING_OR_LEAVE] : [{ value: 'leave', label: 'Use this folder' }],
  });
  if (!answer) return;
  const changed = await folder.changeLocation(to, { bringNotes: answer === 'bring' });
  if (reportFailure(changed)) showToast({ text: `Notes are now kept in ${nameOf(to)}` });
}

function useMove() {
  const services = useServices();
  const location = useStore(services.folder.state, (state) => state.location);
  const { mutate: moveTo, isPending } = useMutation({
    async mutationFn(place: Place) {
      const to = place === 'picked' ? await services.device.vaults.pickFolder() : null;
      if (place === 'picked' ? to : location) await askAndMove(services, to);
    },
    onError: (error) => reportFailure(storageFailure(error)),
  });
  return { location, moveTo, isPending };
}

function Places({ location, onChoose }: { location: VaultLocation; onChoose(place: Place): void }) {
  const tick = <Icon name="checkmark" color={colors.green} />;
  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        title="App folder"
        detail="On this phone, and visible in Files"
        trailing={!location && tick}
        onPress={() => onChoose('app')}
      />
      <ListRow
        icon="folder-open-outline"
        title={location ? 'Pick another folder' : 'Pick a folder'}
        detail={location ? `Now in ${nameOf(location)}` : 'Such as an Obsidian vault'}
        trailing={location && tick}
        onPress={() => onChoose('picked')}
      />
    </>
  );
}

/** Both places in plain view, for onboarding. */
export function LocationChoices() {
  const { location, moveTo, isPending } = useMove();
  return (
    <>
      <Places location={location} onChoose={(place) => isPending || moveTo(place)} />
      <FolderNotice />
    </>
  );
}

export function LocationSettings() {
  const { location, moveTo, isPending } = useMove();
  const [isChoosing, setIsChoosing] = useState(false);
  function closeAndMove(place: Place) {
    setIsChoosing(false);
    moveTo(place);
  }
  return (
    <>
      <ListRow
        icon="folder-outline"
        title="Notes location"
        detail={location?.name ?? 'App folder'}
        onPress={isPending ? undefined : () => setIsChoosing(true)}
        trailing={
          isPending ? (
            <ActivityIndicator aria-label="Changing folder" color={colors.gold} />
          ) : (
            <Icon name="chevron-forward" />
          )
        }
      />
      <FolderNotice activity={isPending ? 'Changing folder' : undefined} />
      {isChoosing && (
        <Sheet title="Notes location" onClose={() => setIsChoosing(false)}>
          <Places location={location} onChoose={closeAndMove} />
        </Sheet>
      )}
    </>
  );
}

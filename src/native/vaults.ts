import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFolder, Vaults } from '@/types/storage';
import {
  codeOf,
  forgetPickedFolders,
  nameOfTree,
  openFolder,
  pickBookmarkedFolder,
} from '../../modules/vault';

/** On Android the library's picker keeps the grant, so the tree's URI is all that a restart needs. */
async function pickTree(): Promise<PickedFolder | null> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    return { handle: uri, name: await nameOfTree(uri) };
  } catch (error) {
    if (codeOf(error) === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

export const vaults: Vaults = {
  open: (location) => openFolder(location?.handle ?? 'notes'),
  pickFolder: Platform.OS === 'ios' ? pickBookmarkedFolder : pickTree,
  forgetPickedFolders,
};

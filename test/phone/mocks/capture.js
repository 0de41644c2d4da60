import { jest } from '@jest/globals';
import { mockNativeModule } from '../support/nativeModule';

mockNativeModule('StarkeptCapture', { takeShares: async () => [] });

jest.mock('expo-media-library', () => {
  const unasked = async () => ({ granted: false, status: 'undetermined', canAskAgain: true });
  return { getPermissionsAsync: unasked, requestPermissionsAsync: unasked };
});

jest.mock('expo-share-intent', () => ({
  ShareIntentModule: { addListener: () => ({ remove() {} }) },
}));

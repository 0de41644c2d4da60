import { PermissionStatus, type PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';
import { openSettings } from 'expo-linking';
import * as MediaLibrary from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { PermissionName, Permissions, PermissionState } from '@/types/system';

type Answer = PermissionResponse & { accessPrivileges?: 'all' | 'limited' | 'none' };

const CALLS: Record<PermissionName, Record<'check' | 'request', () => Promise<Answer>>> = {
  microphone: {
    check: () => getRecordingPermissionsAsync(),
    request: () => requestRecordingPermissionsAsync(),
  },
  speech: {
    check: () => ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync(),
    request: () => ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync(),
  },
  notifications: {
    async check() {
      // Android says `denied` before it has ever asked, since notifications start switched off.
      const answer = await Notifications.getPermissionsAsync();
      return answer.canAskAgain ? { ...answer, status: PermissionStatus.UNDETERMINED } : answer;
    },
    request: () => Notifications.requestPermissionsAsync(),
  },
  photos: {
    check: () => MediaLibrary.getPermissionsAsync(false, ['photo']),
    request: () => MediaLibrary.requestPermissionsAsync(false, ['photo']),
  },
  calendar: {
    check: () => getCalendarPermissions(),
    request: () => requestCalendarPermissions(),
  },
};

function toState({ granted, status, accessPrivileges }: Answer): PermissionState {
  if (accessPrivileges === 'limited') return 'limited';
  if (granted) return 'granted';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

export const permissions: Permissions = {
  openSettings,
  check: async (name) => toState(await CALLS[name].check()),
  async request(name) {
    // Android needs a screen to ask on, even for what is granted, and a hands-free start has none.
    const standing = await CALLS[name].check();
    const isSettled = standing.granted || !standing.canAskAgain;
    return toState(isSettled ? standing : await CALLS[name].request());
  },
};

import type { Mood } from '@/constants/looks';
import type { ListenState } from '@/types/listen';

interface PhaseLook {
  mood: Mood;
  word: string;
  status: string;
}

export const PHASE_LOOKS: Record<ListenState['phase'], PhaseLook> = {
  idle: { mood: 'resting', word: 'Ready', status: 'Ready' },
  starting: { mood: 'working', word: 'Starting', status: 'Starting…' },
  recording: { mood: 'listening', word: 'Listening', status: 'Saving as you go' },
  paused: { mood: 'resting', word: 'Paused', status: 'On hold' },
  interrupted: { mood: 'working', word: 'Paused', status: 'Interrupted' },
  stopping: { mood: 'working', word: 'Saving', status: 'Saving…' },
};

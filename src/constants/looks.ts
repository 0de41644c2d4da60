import type Ionicons from '@expo/vector-icons/Ionicons';
import type { EntityType, NoteKind } from '@/types/note';
import { colors } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Look {
  label: string;
  icon: IconName;
  color: string;
}

export const KIND_LOOKS: Record<NoteKind, Look> = {
  note: { label: 'Note', icon: 'document-text-outline', color: colors.violetText },
  fact: { label: 'Fact', icon: 'bulb-outline', color: colors.violetText },
  meeting: { label: 'Meeting', icon: 'mic-outline', color: colors.cyan },
  saved: { label: 'Saved', icon: 'bookmark-outline', color: colors.blue },
  screenshot: { label: 'Screenshot', icon: 'scan-outline', color: colors.pink },
  reminder: { label: 'Reminder', icon: 'alarm-outline', color: colors.orange },
  event: { label: 'Event', icon: 'calendar-outline', color: colors.orange },
  purchase: { label: 'Purchase', icon: 'wallet-outline', color: colors.green },
};

export const ENTITY_LOOKS: Record<EntityType, Look> = {
  person: { label: 'Person', icon: 'person-outline', color: colors.gold },
  place: { label: 'Place', icon: 'location-outline', color: colors.green },
  topic: { label: 'Topic', icon: 'pricetag-outline', color: colors.violetGlow },
};

/** What the app is doing, as the header's dot and the beacon show it. */
export type Mood = 'resting' | 'listening' | 'working' | 'failed';

export const MOOD_LOOKS: Record<Mood, { color: string; orbitMs: number; breathMs: number }> = {
  resting: { color: colors.violetGlow, orbitMs: 60_000, breathMs: 3200 },
  listening: { color: colors.cyan, orbitMs: 24_000, breathMs: 1800 },
  working: { color: colors.gold, orbitMs: 7000, breathMs: 900 },
  failed: { color: colors.red, orbitMs: 120_000, breathMs: 4000 },
};

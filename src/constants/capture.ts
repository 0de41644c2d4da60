import type { FileForm } from '@/types/capture';
import { colors } from './colors';
import { KIND_LOOKS, type Look } from './looks';

export const pictureSize = {
  /** One picture at the top of a note. */
  hero: 248,
  stripHeight: 148,
  stripWidth: 104,
  backdropBlur: 28,
} as const;

export const zoom = { doubleTap: 2.5, most: 6, tapSlop: 24 } as const;

export const LINK_LOOK: Look = { label: 'Link', icon: 'link-outline', color: colors.blue };

export const FORM_LOOKS: Record<FileForm, Look> = {
  picture: { label: 'Picture', icon: 'image-outline', color: colors.pink },
  pdf: { label: 'PDF', icon: 'reader-outline', color: colors.blue },
  video: { label: 'Video', icon: 'videocam-outline', color: colors.blue },
  recording: { ...KIND_LOOKS.meeting, label: 'Recording' },
  text: { ...KIND_LOOKS.note, label: 'Text' },
  other: { label: 'File', icon: 'attach-outline', color: colors.blue },
};

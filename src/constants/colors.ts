/** A six-digit colour at an opacity from 0 to 1. */
export const faded = (color: string, opacity: number) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const ground = '#08080C';
const violet = '#6A5399';
const violetGlow = '#9D65FF';
const cyan = '#00F0FF';

export const colors = {
  ground,
  surface: '#111018',
  raised: '#181622',
  scrim: faded(ground, 0.72),
  border: faded(violet, 0.3),
  borderStrong: faded(violet, 0.45),

  /** What is kept. */
  violet,
  violetGlow,
  violetText: '#BCA7E8',
  selected: faded(violet, 0.3),
  highlight: faded(violetGlow, 0.28),
  /** What is live. */
  cyan,
  cyanEdge: faded(cyan, 0.45),
  /** Working. */
  gold: '#FFD700',
  green: '#34D399',
  red: '#F87171',
  blue: '#7DB1FF',
  pink: '#F18BC6',
  orange: '#FDA869',
  white: '#FFFFFF',

  text: '#F0EDF8',
  textSoft: '#A9A3BA',
  textFaint: '#8F89A1',
} as const;

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { mark: 6, tile: 10, card: 14, bar: 24, sheet: 28, round: 999 } as const;

export const size = {
  line: 1,
  edge: 2,
  dot: 6,
  iconSmall: 15,
  icon: 20,
  iconLarge: 24,
  chip: 34,
  tile: 38,
  /** The least that a thumb needs. */
  target: 44,
  button: 52,
  header: 64,
  beaconSmall: 112,
  beacon: 176,
  beaconLarge: 232,
  /** The widest that a dialog or a centred paragraph grows. */
  column: 340,
  /** Below this width, a screen leaves out what is only decoration. */
  narrowScreen: 360,
  /** Below this height, it draws its picture small. */
  shortScreen: 750,
} as const;

export const opacity = { tint: 0.14, disabled: 0.45, pressed: 0.65 } as const;

export const fonts = {
  mono: 'JetBrainsMono-Regular',
  monoBold: 'JetBrainsMono-Bold',
  sans: 'PlusJakartaSans-Regular',
  sansItalic: 'PlusJakartaSans-Italic',
  sansBold: 'PlusJakartaSans-SemiBold',
} as const;

export const typography = {
  timer: { fontFamily: fonts.monoBold, fontSize: 34, lineHeight: 42 },
  display: { fontFamily: fonts.monoBold, fontSize: 22, lineHeight: 32 },
  screenTitle: {
    fontFamily: fonts.monoBold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
  heading: { fontFamily: fonts.sansBold, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: fonts.sansBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fonts.sansBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.sansBold, fontSize: 11, lineHeight: 16, letterSpacing: -0.45 },
  amount: { fontFamily: fonts.monoBold, fontSize: 15, lineHeight: 22 },
  moment: { fontFamily: fonts.monoBold, fontSize: 12, lineHeight: 16 },
  time: { fontFamily: fonts.mono, fontSize: 11, lineHeight: 16 },
  capitals: {
    fontFamily: fonts.monoBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

/** How far the system's text size may enlarge the header and other fixed bars. */
export const BAR_TEXT_SCALE = 1.3;

export const motion = {
  spring: { damping: 26, stiffness: 280, mass: 0.8 },
  fadeMs: 160,
} as const;

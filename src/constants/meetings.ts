export const meetingSize = {
  /** Below this width the five tabs need smaller type to fit. */
  roomyTabs: 370,
  scrubberThumb: 12,
} as const;

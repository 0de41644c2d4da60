/** Sizes in points, at middle depth. */
export const GRAPH = {
  noteRadius: 3.2,
  hubRadius: { least: 6, most: 11 },
  /** Kept clear around the graph, for glows and labels. */
  margin: { x: 24, y: 40 },
  /** JetBrains Mono's advance at the labels' size. */
  label: { characterWidth: 7.2, height: 16, gap: 4, longest: 18 },
  linkWidth: 0.8,
};

/** From the farthest band of depth to the nearest. */
export const DEPTH_OPACITY = {
  dots: [0.4, 0.62, 0.85, 1],
  links: [0.1, 0.16, 0.24, 0.32],
};

/** Notes glow by stacked discs, since a gradient would need an element for each dot. */
export const NOTE_HALOS = [
  { reach: 3.3, opacity: 0.03 },
  { reach: 2.7, opacity: 0.045 },
  { reach: 2.15, opacity: 0.06 },
  { reach: 1.6, opacity: 0.09 },
];

/** A hub's core, ring and glow as one gradient, `reach` times as wide as the core. */
export const HUB_GLOW = {
  reach: 4,
  ringReach: 1.5,
  stops: [
    { offset: 0.24, opacity: 1 },
    { offset: 0.26, opacity: 0.36 },
    { offset: 0.335, opacity: 0.3 },
    { offset: 0.36, opacity: 0.75 },
    { offset: 0.385, opacity: 0.28 },
    { offset: 0.65, opacity: 0.1 },
    { offset: 1, opacity: 0 },
  ],
};

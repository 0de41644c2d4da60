/** Sizes in points, at middle depth. */
export const GRAPH = {
  noteRadius: 3.2,
  hubRadius: { minor: 4, least: 6, most: 11 },
  /** Only this many hubs are drawn large, or their glows would run together. */
  mainHubs: 16,
  /** Kept clear around the graph, for glows and labels. */
  margin: { x: 16, y: 26 },
  /** JetBrains Mono's advance at the labels' size. */
  label: { characterWidth: 7.2, height: 16, gap: 4, longest: 18 },
  linkWidth: 0.8,
};

/** From the farthest band of depth to the nearest. */
export const DEPTH_OPACITY = {
  dots: [0.45, 0.66, 0.85, 1],
  links: [0.14, 0.22, 0.3, 0.38],
};

/** Notes glow by stacked discs, since a gradient would need an element for each dot. */
export const NOTE_HALOS = [
  { reach: 3.4, opacity: 0.035 },
  { reach: 2.8, opacity: 0.06 },
  { reach: 2.25, opacity: 0.09 },
  { reach: 1.7, opacity: 0.13 },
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

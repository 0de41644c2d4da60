/** Stepping by the golden angle scatters motes evenly with no visible pattern. */
const GOLDEN_ANGLE = 2.39996;

/** The beacon's shapes, on a canvas 100 wide with its origin in the middle. */
export const BEACON = {
  coreRadius: 18,
  glowRadius: 50,
  glowStops: [
    { offset: 0.25, opacity: 0.42 },
    { offset: 0.6, opacity: 0.13 },
    { offset: 1, opacity: 0 },
  ],
  ringWidth: 0.5,
  rings: [
    { r: 28, opacity: 0.5 },
    { r: 36, opacity: 0.3 },
    { r: 44, opacity: 0.16 },
  ],
  motes: Array.from({ length: 15 }, (_, place) => {
    const distance = 26 + ((place * 7) % 19);
    return {
      cx: Math.cos(place * GOLDEN_ANGLE) * distance,
      cy: Math.sin(place * GOLDEN_ANGLE) * distance,
      r: 0.5 + (place % 4) * 0.25,
      opacity: 0.4 + (place % 3) * 0.25,
    };
  }),
};

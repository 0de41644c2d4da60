// Draws the icons and the splash from the beacon: npx tsx assets/images/draw.mts
import { chromium } from '@playwright/test';
import { BEACON } from '../../src/constants/beacon';
import { colors } from '../../src/constants/colors';
import { findChromium } from '../../test/support/chromium';

const { ground, violetGlow, violetText, white } = colors;

/** `weight` thickens the lines, which would vanish at the size of an icon. */
const rings = (color: string, weight: number) =>
  BEACON.rings.map(
    ({ r, opacity }) =>
      `<circle r="${r}" fill="none" stroke="${color}" stroke-width="${BEACON.ringWidth * weight}"
        stroke-opacity="${opacity * Math.min(weight, 1.8)}"/>`,
  );

const motes = (weight: number) =>
  BEACON.motes.map(
    ({ cx, cy, r, opacity }) =>
      `<circle cx="${cx}" cy="${cy}" r="${r * Math.sqrt(weight)}" opacity="${opacity}"
        fill="${violetText}"/>`,
  );

const glowStops = BEACON.glowStops.map(
  ({ offset, opacity }) =>
    `<stop offset="${offset}" stop-color="${violetGlow}" stop-opacity="${opacity * 1.6}"/>`,
);

const beacon = (weight: number) => `
  <radialGradient id="glow">${glowStops.join('')}</radialGradient>
  <radialGradient id="shade" cx="38%" cy="32%" r="75%">
    <stop offset="0" stop-color="${white}"/>
    <stop offset="0.4" stop-color="${violetGlow}"/>
    <stop offset="1" stop-color="${violetGlow}" stop-opacity="0.12"/>
  </radialGradient>
  <circle r="${BEACON.glowRadius}" fill="url(#glow)"/>
  ${[...rings(violetGlow, weight), ...motes(weight)].join('')}
  <circle r="${BEACON.coreRadius}" fill="${ground}"/>
  <circle r="${BEACON.coreRadius}" fill="url(#shade)"/>`;

const silhouette = (weight: number) =>
  `${rings(white, weight).join('')}<circle r="${BEACON.coreRadius}" fill="${white}"/>`;

/** `reach` is half the canvas, in the beacon's units. Android shows the middle two thirds. */
const IMAGES = [
  { name: 'icon', art: beacon(2), reach: 52, pixels: 1024, background: ground },
  { name: 'adaptive-icon', art: beacon(2), reach: 78, pixels: 512 },
  { name: 'monochrome-icon', art: silhouette(5), reach: 92, pixels: 512 },
  { name: 'notification-icon', art: silhouette(8), reach: 50, pixels: 96 },
  { name: 'splash', art: beacon(1), reach: 50, pixels: 704 },
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { name, art, reach, pixels, background = 'transparent' } of IMAGES) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin: 0; background: ${background}">
    <svg display="block" viewBox="${-reach} ${-reach} ${2 * reach} ${2 * reach}">${art}</svg>`);
  await page.screenshot({ path: `${import.meta.dirname}/${name}.png`, omitBackground: true });
}
await browser.close();

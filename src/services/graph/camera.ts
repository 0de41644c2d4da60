import { clamp } from 'es-toolkit/math';
import { GRAPH } from '@/constants/graph';
import type { Camera, Dot, Frame, Sky } from '@/types/graph';

export const FACING: Camera = { yaw: 0, pitch: 0, zoom: 1, x: 0, y: 0 };

const RADIANS_A_POINT = 0.008;
const MOST_PITCH = Math.PI / 2;
const MOST_ZOOM = 5;
/** From the graph's middle, in graph radii. */
const EYE_DISTANCE = 3.2;
/** The ball is stretched towards the frame's shape, but no further than this. */
const MOST_STRETCH = 1.75;
/** Dots have their stated size with this many square points each, and shrink as room runs out. */
const ROOM_A_DOT = 3000;

/** A dot on the screen. `nearness` runs from 0 at the back to 1 at the front. */
export interface Spot {
  dot: Dot;
  x: number;
  y: number;
  radius: number;
  nearness: number;
}

export const turned = (camera: Camera, right: number, down: number): Camera => ({
  ...camera,
  yaw: camera.yaw + (right * RADIANS_A_POINT) / camera.zoom,
  pitch: clamp(camera.pitch + (down * RADIANS_A_POINT) / camera.zoom, -MOST_PITCH, MOST_PITCH),
});

/** Zooms so that what is at `focus` stays there. */
export function zoomed(
  camera: Camera,
  factor: number,
  focus: { x: number; y: number },
  frame: Frame,
): Camera {
  const zoom = clamp(camera.zoom * factor, 1, MOST_ZOOM);
  function shifted(offset: number, at: number, length: number) {
    const fromMiddle = at - length / 2;
    const slack = ((zoom - 1) * length) / 2;
    return clamp(fromMiddle + ((offset - fromMiddle) * zoom) / camera.zoom, -slack, slack);
  }
  const [x, y] = [
    shifted(camera.x, focus.x, frame.width),
    shifted(camera.y, focus.y, frame.height),
  ];
  return { ...camera, zoom, x, y };
}

function radiusOf({ hub }: Dot, rank: number): number {
  if (!hub) return GRAPH.noteRadius;
  const { minor, least, most } = GRAPH.hubRadius;
  return rank < GRAPH.mainHubs ? Math.min(most, least + 1.5 * Math.log2(hub.noteCount / 2)) : minor;
}

export function project({ dots, points }: Sky, camera: Camera, { width, height }: Frame): Spot[] {
  const [sinYaw, cosYaw] = [Math.sin(camera.yaw), Math.cos(camera.yaw)];
  const [sinPitch, cosPitch] = [Math.sin(camera.pitch), Math.cos(camera.pitch)];
  const [roomX, roomY] = [width / 2 - GRAPH.margin.x, height / 2 - GRAPH.margin.y];
  const reachX = Math.min(roomX, roomY * MOST_STRETCH) * camera.zoom;
  const reachY = Math.min(roomY, roomX * MOST_STRETCH) * camera.zoom;
  const roominess = (width * height) / dots.length / ROOM_A_DOT;
  const size = clamp(roominess ** 0.3, 0.65, 1.35) * camera.zoom ** 0.4;
  return dots.map((dot, place) => {
    const [x, y, z] = points[place] ?? [0, 0, 0];
    const forward = z * cosYaw - x * sinYaw;
    const depth = forward * cosPitch - y * sinPitch;
    const perspective = EYE_DISTANCE / (EYE_DISTANCE - depth);
    return {
      dot,
      x: width / 2 + camera.x + (x * cosYaw + z * sinYaw) * perspective * reachX,
      y: height / 2 + camera.y + (y * cosPitch + forward * sinPitch) * perspective * reachY,
      radius: radiusOf(dot, place) * size * perspective,
      nearness: clamp(0.55 + depth * 0.7, 0, 1),
    };
  });
}

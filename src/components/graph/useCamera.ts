import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { FACING, turned, zoomed } from '@/services/graph/camera';
import type { Frame } from '@/types/graph';

/** A flick loses about two thirds of its speed in this time, and stops after a few of them. */
const GLIDE_SECONDS = 0.22;
const GLIDE_END = 0.98;
const BUTTON_ZOOM = 2.4;

/** The view of the graph, and the drag and pinch that move it. */
export function useCamera(frame: Frame) {
  const [camera, setCamera] = useState(FACING);
  const [flick, setFlick] = useState<{ velocityX: number; velocityY: number } | null>(null);
  const isStill = useReducedMotion();

  useEffect(() => {
    if (!flick || isStill) return;
    let startedAt: number | undefined;
    let covered = 0;
    let request = requestAnimationFrame(function glide(now) {
      const share = 1 - Math.exp(((startedAt ??= now) - now) / 1000 / GLIDE_SECONDS);
      const seconds = (share - covered) * GLIDE_SECONDS;
      covered = share;
      setCamera((from) => turned(from, flick.velocityX * seconds, flick.velocityY * seconds));
      if (share < GLIDE_END) request = requestAnimationFrame(glide);
    });
    return () => cancelAnimationFrame(request);
  }, [flick, isStill]);

  const moving = useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(() => setFlick(null))
      .onChange(({ changeX, changeY }) => setCamera((from) => turned(from, changeX, changeY)))
      .onEnd((event, isLifted) => setFlick(isLifted ? event : null));
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        setCamera((from) => zoomed(from, scaleChange, { x: focalX, y: focalY }, frame)),
      );
    return Gesture.Simultaneous(drag, pinch);
  }, [frame]);

  const toggleZoom = () =>
    setCamera((from) => ({ ...from, x: 0, y: 0, zoom: from.zoom > 1 ? 1 : BUTTON_ZOOM }));

  return { camera, moving, toggleZoom };
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { createCameraDirector } from './cameraDirector';
import { useCarPositions } from './useCarPositions';

const MOVE_MS = 450;

/**
 * Drives a map's camera from TownMap's props through `moveCamera(camera, durationMs)`, while
 * `ready`. Returns what the map calls when the rider takes hold of it and lets it go.
 */
export function useCamera(props, { ready, layout, moveCamera }) {
  const { town, focus, focusToken, car, onDragStart, onDragEnd } = props;
  const { width, height, padding, window } = layout;
  const reducedMotion = useReducedMotion();
  const [director] = useState(() => createCameraDirector(town.center));

  function move(camera) {
    if (camera) moveCamera(camera, reducedMotion ? 0 : MOVE_MS);
  }

  const frame = useEffectEvent(() =>
    move(director.frame({ focus, focusToken, window }, car?.getPosition())),
  );
  const focusValues = JSON.stringify(focus?.map(({ lat, lon }) => [lat, lon]));

  useEffect(() => {
    if (ready) frame();
    else director.release();
  }, [director, ready, focusValues, focusToken, width, height, padding.top, padding.bottom]);

  useCarPositions(ready ? car : null, (position) => move(director.follow(position)));

  return {
    isDragging: director.isDragging,
    grab() {
      if (director.grab()) onDragStart?.();
    },
    release(camera) {
      director.release(camera);
      onDragEnd?.({ lat: camera.lat, lon: camera.lon });
    },
  };
}

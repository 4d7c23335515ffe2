import { fitCamera, isCentredOn, isInView, TOWN_ZOOM } from './camera';

// The camera closes in on an approaching car in steps, so that the map is still most of the time.
const CLOSE_IN_ZOOM = 1;

const valuesOf = (points) => points?.map(({ lat, lon }) => `${lat},${lon}`).join(' ');

/**
 * Decides where the camera goes as the screen, the car and the rider each have their say.
 * `frame` and `follow` return the camera to move to, or null to leave the map alone.
 */
export function createCameraDirector(townCentre) {
  let camera = { ...townCentre, zoom: TOWN_ZOOM };
  let shot = {};
  let dragging = false;
  let riderChose = false;

  const subjects = (car) => [...(shot.focus ?? []), ...(car ? [car] : [])];

  return {
    frame({ focus, focusToken, window }, car) {
      const asked = focusToken !== shot.focusToken;
      const refocused = focus?.length > 0 && valuesOf(focus) !== valuesOf(shot.focus);
      shot = { focus, focusToken, window };
      if (dragging) return null;

      // A screen that answers a drag by focusing on where it ended must not undo the rider's zoom.
      const echoesDrag = refocused && focus.length === 1 && isCentredOn(camera, focus[0]);
      if (asked || (refocused && !echoesDrag)) riderChose = false;
      const points = subjects(car);
      if (!riderChose && points.length > 0) camera = fitCamera(points, window);
      return camera;
    },

    follow(car) {
      if (!car || !shot.window || riderChose) return null;
      const fitted = fitCamera(subjects(car), shot.window);
      if (isInView(camera, car, shot.window) && fitted.zoom < camera.zoom + CLOSE_IN_ZOOM) {
        return null;
      }
      camera = fitted;
      return camera;
    },

    /** Whether this starts a drag, and does not just continue one. */
    grab() {
      const starts = !dragging;
      dragging = riderChose = true;
      return starts;
    },

    release(leftAt = camera) {
      dragging = false;
      camera = leftAt;
    },

    isDragging: () => dragging,
  };
}

import { useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { clamp, decodePath, distanceM } from './geometry';
import { measure, planGlide } from './glide';
import { useCarPositions } from './useCarPositions';

const SHORTEST_GLIDE_MS = 300;
const LONGEST_GLIDE_MS = 2000;
// A glide outlasts the usual gap a little, so that a late position does not stop the car.
const GLIDE_SLACK = 1.15;
const JUMP_M = 1000;

function createAnimator(onPose) {
  let pose = null;
  let reportedAt = 0;
  let frame;

  function show(next) {
    pose = next;
    onPose(next);
  }

  function stop() {
    cancelAnimationFrame(frame);
  }

  function jump(position) {
    stop();
    reportedAt = Date.now();
    show(position && { ...position, heading: position.heading ?? pose?.heading ?? 0 });
  }

  function glide(position, track) {
    if (!pose || !position || distanceM(pose, position) > JUMP_M) return jump(position);
    stop();
    const gap = Date.now() - reportedAt;
    const duration = clamp(gap * GLIDE_SLACK, SHORTEST_GLIDE_MS, LONGEST_GLIDE_MS);
    const poseAt = planGlide(pose, position, track);
    reportedAt = Date.now();
    frame = requestAnimationFrame(function step() {
      const share = clamp((Date.now() - reportedAt) / duration, 0, 1);
      show(poseAt(share));
      if (share < 1) frame = requestAnimationFrame(step);
    });
  }

  function forget() {
    stop();
    pose = null;
  }

  return { jump, glide, forget };
}

/** Calls a stable `onPose` on each frame of the car's movement, and with null while it has no place. */
export function useCarPose(car, onPose) {
  const reducedMotion = useReducedMotion();
  const track = useMemo(() => measure(decodePath(car.path)), [car.path]);
  const animator = useMemo(() => createAnimator(onPose), [onPose]);

  // Another source of positions is another car, which must not drive over from the last one's place.
  useEffect(() => animator.forget, [animator, car.subscribe]);
  useCarPositions(car, (position) =>
    reducedMotion ? animator.jump(position) : animator.glide(position, track),
  );
}

import { bearing, distanceM, turnBetween } from './geometry';
import { measure, planGlide } from './glide';
import { at } from './testing/places';

const facing = (heading, point) => ({ ...point, heading });
const shares = Array.from({ length: 41 }, (_, step) => step / 40);
const CORNER = measure([at(0, 0), at(0, 100), at(100, 100)]);

test('turns the short way through north', () => {
  expect(turnBetween(350, 20, 0.5)).toBeCloseTo(5);
  expect(turnBetween(20, 350, 1)).toBeCloseTo(350);
});

test('takes a bearing on the ground, where degrees of longitude are short', () => {
  expect(bearing(at(0, 0), at(100, 100))).toBeCloseTo(45, 0);
  expect(bearing(at(0, 0), at(-100, 0))).toBeCloseTo(270, 0);
});

test('drives round a corner of the path and turns with it', () => {
  const poseAt = planGlide(facing(0, at(0, 50)), facing(90, at(50, 100)), CORNER);
  expect(distanceM(poseAt(0.5), at(0, 100))).toBeLessThan(1);
  expect([0.25, 0.5, 0.75].map((share) => Math.round(poseAt(share).heading))).toEqual([0, 45, 90]);
});

test('goes straight when the car has left the path or there is none', () => {
  for (const track of [CORNER, []]) {
    const poseAt = planGlide(facing(0, at(0, 0)), facing(90, at(200, 0)), track);
    expect(distanceM(poseAt(0.5), at(100, 0))).toBeLessThan(1);
  }
});

test('catches up with a renewed path that starts ahead of it', () => {
  const poseAt = planGlide(facing(0, at(0, -50)), facing(90, at(50, 100)), CORNER);
  expect(distanceM(poseAt(0.75), at(0, 100))).toBeLessThan(1);
});

test('keeps to its own direction on a street that the path takes both ways', () => {
  const thereAndBack = measure([at(0, 0), at(0, 300), at(0, 100), at(-100, 100)]);
  const poseAt = planGlide(facing(180, at(0, 130)), facing(270, at(-30, 100)), thereAndBack);
  expect(distanceM(poseAt(0.5), at(0, 100))).toBeLessThan(1);
});

test('does not spin a waiting car whose position wobbles', () => {
  for (const wobble of [at(0, 0), at(0.5, 0), at(0, -3)]) {
    const poseAt = planGlide(facing(10, at(0, 0)), facing(10, wobble), []);
    expect(shares.map((share) => Math.round(poseAt(share).heading))).toEqual(shares.map(() => 10));
  }
});

test('starts where it is drawn, ends where it was reported, and never jumps on the way', () => {
  const spots = [-20, 0, 45, 100].flatMap((x) => [0, 60, 100, 110].map((y) => at(x, y)));
  for (const from of spots) {
    for (const to of spots) {
      const poses = shares.map(planGlide(facing(0, from), facing(null, to), CORNER));
      const steps = poses.slice(1).map((pose, index) => distanceM(poses[index], pose));
      expect(distanceM(poses[0], from) + distanceM(poses[40], to)).toBeLessThan(0.01);
      expect(Math.max(...steps)).toBeLessThan(7);
      expect(poses.every(({ heading }) => heading >= 0 && heading < 360)).toBe(true);
    }
  }
});

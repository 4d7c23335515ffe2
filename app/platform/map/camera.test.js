import {
  fitCamera,
  isInView,
  limitPadding,
  regionOf,
  STREET_ZOOM,
  TOWN_ZOOM,
  zoomOf,
} from './camera';
import { createCameraDirector } from './cameraDirector';
import { distanceM } from './geometry';
import { at } from './testing/places';

const window = { width: 390, height: 400 };
const HOME = at(0, 0);

describe('fitting', () => {
  test('shows one point at street zoom', () => {
    const camera = fitCamera([HOME, HOME], window);
    expect(camera.zoom).toBe(STREET_ZOOM);
    expect(distanceM(camera, HOME)).toBeLessThan(0.01);
  });

  test('shows every point, as closely as it can, in any window', () => {
    for (const height of [120, 200, 800]) {
      for (const far of [at(3000, 0), at(0, -3000), at(-9000, 14_000), at(700, 900)]) {
        const open = { width: 360, height };
        const camera = fitCamera([HOME, far], open);
        expect([HOME, far].every((point) => isInView(camera, point, open))).toBe(true);
        expect(isInView({ ...camera, zoom: camera.zoom + 1 }, far, open)).toBe(false);
      }
    }
  });

  test('leaves a strip of map open under a sheet that covers it all', () => {
    expect(limitPadding({ top: 60, bottom: 900 }, 640)).toEqual({ top: 60, bottom: 500 });
    expect(limitPadding({}, 640)).toEqual({ top: 0, bottom: 0 });
  });

  test("describes a camera as a region of the window's shape, and back", () => {
    const region = regionOf({ ...HOME, zoom: 15 }, { width: 300, height: 600 });
    const across = distanceM(HOME, { ...HOME, lon: HOME.lon + region.longitudeDelta });
    const down = distanceM(HOME, { ...HOME, lat: HOME.lat + region.latitudeDelta });
    expect(down / across).toBeCloseTo(2, 2);
    expect(zoomOf(region, { width: 300 })).toBeCloseTo(15);
  });
});

describe('directing', () => {
  const shot = { focus: [HOME], window };
  const LEFT_AT = { ...at(500, 500), zoom: 17.5 };
  let director;

  beforeEach(() => {
    director = createCameraDirector(at(2000, 2000));
  });

  function drag() {
    director.frame(shot);
    director.grab();
    director.release(LEFT_AT);
  }

  test('starts over the town, and stays put when the focus goes', () => {
    expect(director.frame({ window })).toEqual({ ...at(2000, 2000), zoom: TOWN_ZOOM });
    const camera = director.frame(shot);
    expect(director.frame({ window })).toEqual(camera);
  });

  test('never moves the map under a finger', () => {
    director.frame(shot);
    expect([director.grab(), director.grab()]).toEqual([true, false]);
    expect(director.frame({ focus: [at(900, 0)], window })).toBeNull();
    expect(director.follow(at(5000, 0))).toBeNull();
  });

  test("keeps the rider's view when the sheet moves, or the screen focuses on its centre", () => {
    drag();
    expect(director.frame({ ...shot, window: { ...window, height: 300 } })).toEqual(LEFT_AT);
    expect(director.frame({ focus: [at(500, 500)], window })).toEqual(LEFT_AT);
  });

  test.each([
    ['a new focus', { focus: [at(1, 1)] }],
    ['a new token', { focusToken: 1 }],
  ])('takes the camera back for %s', (name, change) => {
    drag();
    expect(distanceM(director.frame({ ...shot, ...change }), HOME)).toBeLessThan(2);
  });

  test('keeps the car and the focus in view with few moves, closing in as they meet', () => {
    let camera = director.frame(shot);
    let moves = 0;
    for (let north = 4000; north >= 0; north -= 20) {
      const moved = director.follow(at(0, north));
      if (moved) [camera, moves] = [moved, moves + 1];
      expect(isInView(camera, at(0, north), window) && isInView(camera, HOME, window)).toBe(true);
    }
    expect(moves).toBeLessThan(8);
    expect(camera.zoom).toBeGreaterThan(STREET_ZOOM - 1);
  });

  test('lets the car go once the rider has dragged', () => {
    drag();
    expect(director.follow(at(-5000, 0))).toBeNull();
  });
});

const middleOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** How far the car is drawn from the pickup's marker, in pixels. */
export async function carFromPickup(app) {
  const [car, pickup] = await Promise.all(
    ['map-car', 'map-marker-pickup'].map(async (id) =>
      middleOf(await app.testId(id).boundingBox()),
    ),
  );
  return Math.hypot(car.x - pickup.x, car.y - pickup.y);
}

/** The amber pixels of the map's canvas, on which only a route has that colour. */
export async function countRoutePixels(app) {
  const picture = await app.page.screenshot({
    style:
      'body * { visibility: hidden !important } body canvas { visibility: visible !important }',
  });
  return app.page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    const isAmber = (red, at) =>
      at % 4 === 0 && red > 230 && data[at + 1] > 160 && data[at + 2] < 60;
    return data.filter(isAmber).length;
  }, picture.toString('base64'));
}

/** Drags the part of the map that shows above the sheet. */
export async function dragMap(app, { right, down }) {
  await app.testId('town-map').locator('canvas').waitFor();
  const [x, y] = [195, 250];
  const { mouse } = app.page;
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + right, y + down, { steps: 5 });
  await mouse.up();
}

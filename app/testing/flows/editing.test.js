import { AccessibilityInfo } from 'react-native';

import { NO_ANSWER } from '../cannedApi';
import { HOSPITAL, makeOrder, PHARMACY, WITH_CAR } from '../cannedData';
import { PRICE_LOCK } from '../cannedRoutes';
import {
  api,
  button,
  dispatch,
  expectNoText,
  expectText,
  launchSignedIn,
  pickPlace,
  tap,
  type,
  wait,
} from '../realApp';

const { id } = makeOrder();
const PATCH = 'PATCH /v1/orders/:id';

const edits = () => api.sent(PATCH);

async function openEditor(fields) {
  api.addOrder(fields);
  await launchSignedIn();
  await tap('Edit');
}

describe('editing an order', () => {
  test('a screen reader says the new fare and the outcome, and nothing of a covered screen', async () => {
    await openEditor();
    const said = AccessibilityInfo.announceForAccessibility.mockClear();
    await dispatch(id, WITH_CAR);
    await pickPlace('Add stop', HOSPITAL);
    await tap('Confirm · 370 ₽');
    const texts = said.mock.calls.flat();
    expect(texts).toContainEqual(expect.stringMatching(/^Fare 250.₽ → 370.₽/));
    expect(texts.filter((text) => text === 'Updated')).toHaveLength(1);
    expect(texts).not.toContain('Your car is on its way');

    await dispatch(id, { status: 'arrived' });
    expect(said).toHaveBeenLastCalledWith('Your car is waiting');
  });

  test('a new stop shows old → new fare and why, and is sent only on a tap', async () => {
    await openEditor(WITH_CAR);
    expect(button('Confirm')).toBeDisabled();
    await pickPlace('Add stop', HOSPITAL);
    expect(button(/^Fare 250.₽ → 370.₽\. \+4\.0.km, \+8.min$/, 'status')).toBeOnTheScreen();
    expect(edits()).toEqual([]);

    await tap('Confirm · 370 ₽');
    expect(edits().map(({ body }) => body)).toEqual([
      { version: 1, stops: [HOSPITAL], priceLock: PRICE_LOCK },
    ]);
    expectText('Updated');
    expectText('Your car is on its way');
    expectText('370 ₽');
  });

  test('destination, wishes and fare go out together, and a comment needs no preview', async () => {
    await openEditor();
    await type('Comment for the driver', ' At the gate ');
    expect(api.sent('POST /v1/orders/:id/preview')).toEqual([]);
    await tap('Child seat');
    await type('Your offer in roubles', '320');
    await pickPlace(/^Destination: /, HOSPITAL);
    await tap('Confirm · 380 ₽');
    expect(api.order(id)).toMatchObject({
      version: 2,
      destination: HOSPITAL,
      wishes: { childSeat: true, comment: 'At the gate' },
      estimate: 360,
      fare: 380,
    });
  });

  test('a stale edit reloads the order, keeps the change on top and waits for a tap', async () => {
    await openEditor(WITH_CAR);
    await pickPlace('Add stop', HOSPITAL);
    const { wishes } = api.order(id);
    api.changeOrder(id, makeOrder({ ...WITH_CAR, wishes: { ...wishes, childSeat: true } }));

    await tap('Confirm · 370 ₽');
    expectText('Order changed, reloaded');
    expectText(HOSPITAL.label);
    await wait(5000);
    expect(edits()).toHaveLength(1);

    await tap('Confirm · 420 ₽');
    expect(api.order(id)).toMatchObject({ version: 3, stops: [HOSPITAL], fare: 420 });
    expect(edits()[1].key).not.toBe(edits()[0].key);
  });

  test('an unanswered edit is unconfirmed, and Retry repeats the very request', async () => {
    await openEditor();
    const save = api.routes[PATCH];
    api.routes[PATCH] = () => NO_ANSWER;
    await tap('Child seat');
    await tap('Confirm · 300 ₽');
    await wait(10_000);
    expectText('No answer. The change is not confirmed.');
    expectNoText('Updated');

    api.routes[PATCH] = save;
    await tap('Retry');
    expect(edits()[1]).toEqual(edits()[0]);
    expectText('Updated');
  });

  test('with a car assigned, the fare only goes up and missing equipment is locked', async () => {
    const equipment = { childSeat: false, cardReader: true };
    await openEditor({ ...WITH_CAR, equipment, offeredPrice: 300 });
    expect(button('Child seat', 'switch')).toBeDisabled();
    expect(button('Card reader', 'switch')).toBeEnabled();
    expectText('This car has no child seat');
    await type('Your offer in roubles', '280');
    expectText('Minimum 300 ₽');
    expect(button('Confirm')).toBeDisabled();

    await tap('Reorder with a child seat');
    await tap('Cancel and reorder');
    expect(api.order(id).status).toBe('cancelled');
    expect(button('Order Comfort · 300 ₽')).toBeEnabled();
  });

  test('in a trip, the fare, a passed stop and a seat in use are locked', async () => {
    const wishes = { ...makeOrder().wishes, childSeat: true };
    const stops = [PHARMACY, HOSPITAL];
    await openEditor({ ...WITH_CAR, status: 'in_trip', stops, stopsPassed: 1, wishes });
    expectText('During the trip it changes only with the route and wishes');
    expect(button('Child seat', 'switch')).toBeDisabled();
    expect(button(/^Remove stop/)).toHaveAccessibleName('Remove stop 2');
    await tap('Remove stop 2');
    await tap('Confirm · 300 ₽');
    expect(api.order(id).stops).toEqual([PHARMACY]);
  });

  test('a change that the order outruns is taken back, with the reason', async () => {
    await openEditor();
    await tap('Child seat');
    await dispatch(id, { ...WITH_CAR, equipment: { childSeat: false, cardReader: false } });
    expect(button('Child seat', 'switch')).not.toBeChecked();
    expectText('This car has no child seat');
    expect(button('Confirm')).toBeDisabled();
  });

  test('leaving with unsent changes asks first', async () => {
    await openEditor();
    await tap('Child seat');
    await tap('Back');
    await tap('Keep editing');
    expect(button('Child seat', 'switch')).toBeChecked();
    await tap('Back');
    await tap('Discard');
    expectText('Looking for a car');
    expect(edits()).toEqual([]);
  });

  test('with no cars found, another tariff starts from its own price', async () => {
    api.addOrder({ status: 'no_cars' });
    await launchSignedIn();
    expect(button(/^\+50.₽ → 300.₽$/)).toBeEnabled();
    await tap('Change tariff');
    await tap('250 → 150 ₽');
    expect(api.order(id)).toMatchObject({ tariff: 'economy', fare: 150 });
  });
});

export const CAR = { name: 'Игорь', carModel: 'Skoda Octavia', color: 'белый', plate: 'А123ВС69' };

const STEPS = ['assigned', 'arriving', 'arrived', 'in_trip', 'completed'];
const FULLY_EQUIPPED = { childSeat: true, cardReader: true };

/** Dispatch, played by hand. A call that changes an order gives it as it is afterwards. */
export function createDriver({ dispatch, town }) {
  async function send(type, data) {
    const { ok, status, body } = await dispatch.send(type, data);
    if (!ok) throw new Error(`${type}: ${status} ${JSON.stringify(body)}`);
    return body?.order;
  }

  const accept = ({ id, version }, equipment) =>
    send('driver.assigned', {
      orderId: id,
      version,
      driver: { ...CAR, ...town.center, heading: 0 },
      equipment: { ...FULLY_EQUIPPED, ...equipment },
      etaMin: 5,
    });

  return {
    send,
    /** Takes an order through every status up to `goal`. A searching one must be up to date. */
    async advance(order, goal, equipment) {
      let current = order;
      for (const status of STEPS.slice(STEPS.indexOf(order.status) + 1, STEPS.indexOf(goal) + 1)) {
        current = await (status === 'assigned'
          ? accept(current, equipment)
          : send('order.status', { orderId: order.id, status }));
      }
      return current;
    },
    moveTo: ({ id }, { lat, lon }, etaMin = 3) =>
      send('driver.position', { positions: [{ orderId: id, lat, lon, heading: 90, etaMin }] }),
    passStops: ({ id }, stopsPassed) => send('stop.passed', { orderId: id, stopsPassed }),
    write: ({ id }, text) => send('chat.message', { orderId: id, text }),
  };
}

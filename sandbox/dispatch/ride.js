// One order as its driver sees it. A ride is plain data. Each turn looks only at the newest version
// of the order, so repeated, late and refused events all end in the right next step.
import { createRandom } from '../random.js';
import { driveOn, placeCarNear, STOP_WAIT_S } from './car.js';
import { findDriver } from './drivers.js';
import { arrivalSms, replyTo } from './replies.js';
import { searchTimeS } from './searchTime.js';

// In the town's seconds, which pass `speed` times as fast as ours.
const SETTING_OFF_S = 12;
const BOARDING_S = 50;
const LATE_CANCEL_FEE = 100;

export const newRide = (order) => ({ order, statusAgeS: 0, searched: 0 });

export function learnOrder(ride, order) {
  if (['arrived', 'in_trip'].includes(order.status)) ride.hasArrived = true;
  if (order.version <= ride.order.version) return;
  if (order.status !== ride.order.status) {
    Object.assign(ride, { statusAgeS: 0, searched: 0 });
    if (order.status === 'searching') Object.assign(ride, { car: null, hasArrived: false });
  }
  ride.order = order;
}

const statusEvent = ({ version }, status) => ({ type: 'order.status', data: { status, version } });

function etaOf(townSeconds, { speed }) {
  const etaS = Math.ceil(townSeconds / speed);
  return { etaS, etaMin: Math.ceil(etaS / 60) };
}

/** Moves the car toward the first of `targets`, and gives its report and whether it is there. */
function drive(ride, targets, seconds, world) {
  const { lat, lon, heading } = ride.order.driver;
  ride.car ??= { lat, lon, heading };
  const { place, leftS, isThere } = driveOn(ride.car, targets, seconds, world.town);
  return { isThere, position: { orderId: ride.order.id, ...place, ...etaOf(leftS, world) } };
}

function search(ride, seconds, world) {
  const { order } = ride;
  ride.searched += seconds / searchTimeS(order);
  if (ride.searched < 1) return {};
  const random = createRandom(parseInt(order.id.slice(0, 7), 16));
  const { details, equipment } = findDriver(order, random);
  const { place, leftS } = placeCarNear(order.pickup, world.town, random);
  const driver = { ...details, ...place };
  const data = { version: order.version, driver, equipment, ...etaOf(leftS, world) };
  return { event: { type: 'driver.assigned', data } };
}

function approach(ride, seconds, world) {
  const { order } = ride;
  const { isThere, position } = drive(ride, [order.pickup], seconds, world);
  if (order.status === 'arriving') {
    return { position, event: isThere && statusEvent(order, 'arrived') };
  }
  const hasSetOff = isThere || ride.statusAgeS >= SETTING_OFF_S;
  return { position, event: hasSetOff && statusEvent(order, 'arriving') };
}

function waitForRider(ride, seconds, { sendText }) {
  const { order } = ride;
  const phone = order.wishes.forOther && order.wishes.otherPhone;
  if (phone && phone !== ride.textedPhone) sendText({ phone, text: arrivalSms(order) });
  ride.textedPhone = phone;
  return { event: ride.statusAgeS >= BOARDING_S && statusEvent(order, 'in_trip') };
}

function carry(ride, seconds, world) {
  const { stops, stopsPassed, destination, version } = ride.order;
  const stopsAhead = stops.slice(stopsPassed);
  const { isThere, position } = drive(ride, [...stopsAhead, destination], seconds, world);
  if (!isThere) return { position };
  if (stopsAhead.length === 0) return { position, event: statusEvent(ride.order, 'completed') };
  const data = { stopsPassed: stopsPassed + 1, version };
  const onAccepted = () => (ride.car.waitS = STOP_WAIT_S);
  return { position, event: { type: 'stop.passed', data, onAccepted } };
}

function settleUp(ride) {
  const { paymentStatus, completedAt } = ride.order;
  if (!['pending', 'unpaid'].includes(paymentStatus)) return { isOver: true };
  // Chat is open after a trip only while it is unpaid, so a later message is an offer of cash.
  if (Date.parse(ride.unanswered?.sentAt) < Date.parse(completedAt)) ride.unanswered = null;
  if (ride.unanswered) ride.isCashOffered = true;
  const onAccepted = () => (ride.isCashOffered = false);
  return { event: ride.isCashOffered && !ride.unanswered && { type: 'debt.settled', onAccepted } };
}

function chargeForCancel(ride) {
  if (!ride.hasArrived || ride.order.cancelFee) return { isOver: true };
  const data = { cancelFee: Math.min(LATE_CANCEL_FEE, ride.order.fare) };
  return { event: { type: 'order.fee', data } };
}

const TURNS = {
  searching: search,
  assigned: approach,
  arriving: approach,
  arrived: waitForRider,
  in_trip: carry,
  completed: settleUp,
  cancelled: chargeForCancel,
  no_cars: () => ({ isOver: true }),
};

function chatEvent(ride) {
  const { unanswered, order } = ride;
  if (!unanswered || !order.driver || order.status === 'cancelled') return null;
  const onAccepted = () => ride.unanswered === unanswered && (ride.unanswered = null);
  return { type: 'chat.message', data: { text: replyTo(unanswered, order.status) }, onAccepted };
}

/** Lets `seconds` of the town's time pass. Gives `{ position?, event?, isOver? }`. */
export function advanceRide(ride, seconds, world) {
  ride.statusAgeS += seconds;
  const turn = TURNS[ride.order.status](ride, seconds, world);
  return turn.isOver ? turn : { ...turn, event: turn.event || chatEvent(ride) };
}

import { z } from 'zod';
import { MAX_CARS, PRICE_STEP, RATING_COMMENT_MAX } from '../../rules/limits.js';
import { STATUSES } from '../../rules/status.js';
import * as field from '../http/fields.js';

const offeredPrice = z.int().multipleOf(PRICE_STEP);
const priceLock = z.string().max(4000).nullish();
const stars = z.int().min(1).max(5);
const fixed = z.never('Cannot be changed on an order').optional();

export const tripBody = z.object({
  pickup: field.address,
  stops: field.optional(field.stops, []),
  destination: field.address,
  wishes: field.optional(field.wishes, {}),
});

export const orderBody = tripBody.extend({
  tariff: field.tariff,
  paymentMethod: field.optional(field.paymentMethod, 'cash'),
  cardId: field.optional(field.identifier, null),
  offeredPrice: field.optional(offeredPrice, null),
  cars: field.optional(z.int().min(1).max(MAX_CARS), 1),
  priceLock,
});

export const editBody = z.object({
  version: z.int(),
  stops: field.stops.optional(),
  destination: field.address.optional(),
  wishes: field.wishes.optional(),
  offeredPrice: offeredPrice.nullish().describe('Null goes back to the estimate'),
  tariff: field.tariff.optional(),
  priceLock,
  pickup: fixed,
  paymentMethod: fixed,
});

export const cancelBody = field.optional(z.object({ confirmed: z.boolean().nullish() }), {});
export const paymentBody = field.optional(z.object({ cardId: field.identifier.nullish() }), {});
export const ratingBody = z.object({ stars, comment: field.optionalText(RATING_COMMENT_MAX) });
export const listQuery = field.paged.extend({ active: field.queryFlag, unpaid: field.queryFlag });

export const savedAddress = z
  .object({ label: z.string(), ...field.point.shape, entrance: z.string().optional() })
  .meta({ id: 'Address' });

export const savedWishes = field.wishes
  .required()
  .extend({ comment: z.string() })
  .meta({ id: 'Wishes' });

const route = { distanceM: z.int(), durationS: z.int(), path: z.string(), intercity: z.boolean() };
const amounts = (names) => z.object(Object.fromEntries(names.map((name) => [name, z.int()])));

export const quote = z.object({
  ...route,
  estimates: amounts(field.tariff.options),
  priceLock: z.string(),
});

export const order = z
  .object({
    id: z.uuid(),
    number: z.int(),
    userId: z.uuid(),
    groupId: z.uuid().nullable(),
    carIndex: z.int(),
    version: z.int(),
    status: z.enum(STATUSES),
    tariff: field.tariff,
    pickup: savedAddress,
    stops: z.array(savedAddress),
    stopsPassed: z.int(),
    destination: savedAddress,
    wishes: savedWishes,
    ...route,
    estimate: field.roubles,
    offeredPrice: field.roubles.nullable(),
    fare: field.roubles,
    finalFare: field.roubles.nullable(),
    breakdown: amounts(['base', 'distance', 'time', 'minimum', 'rounding', 'childSeat', 'offer']),
    changes: z.array(
      z.object({
        at: field.time,
        oldFare: field.roubles,
        newFare: field.roubles,
        what: z.array(z.string()),
      }),
    ),
    paymentMethod: field.paymentMethod,
    paymentStatus: z.enum(['none', 'pending', 'paid', 'unpaid']),
    settledInCash: z.boolean(),
    cardId: z.uuid().nullable(),
    cardLast4: z.string().nullable(),
    bonusApplied: field.roubles,
    cancelFee: field.roubles,
    driver: z
      .object({
        name: z.string(),
        carModel: z.string(),
        color: z.string(),
        plate: z.string(),
        ...field.point.shape,
        heading: z.int(),
      })
      .nullable(),
    equipment: z.object({ childSeat: z.boolean(), cardReader: z.boolean() }).nullable(),
    etaMin: z.int().nullable(),
    etaAt: field.time.nullable(),
    positionAt: field.time.nullable(),
    rating: z.object({ stars, comment: z.string().nullable() }).nullable(),
    searchEndsAt: field.time.nullable(),
    completedAt: field.time.nullable(),
    createdAt: field.time,
    updatedAt: field.time,
  })
  .meta({ id: 'Order' });

export const orders = z.object({ orders: z.array(order) });
export const ordersPage = orders.extend({ nextCursor: field.nextCursor });
export const preview = z.object({ order, priceLock: z.string() });
export const ahead = z.object({ path: z.string().nullable() });

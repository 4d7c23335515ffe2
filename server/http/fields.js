import { z } from 'zod';
import { TARIFF_CODES } from '../../rules/fare.js';
import { COMMENT_MAX, ENTRANCE_MAX, LABEL_MAX, MAX_STOPS } from '../../rules/limits.js';
import { PAYMENT_METHODS } from '../../rules/payment.js';
import { normalizePhone } from '../../rules/phone.js';
import { countCharacters } from '../../rules/text.js';

// Control characters other than a tab and a line end. PostgreSQL cannot even store a NUL.
const UNPRINTABLE = /[^\P{Cc}\t\n]/gu;

const clean = (value) => value.toWellFormed().replace(UNPRINTABLE, '').trim();

export const text = (max) =>
  z
    .string()
    .overwrite(clean)
    .refine(
      (value) => value.length <= max || countCharacters(value) <= max,
      `At most ${max} characters`,
    )
    .describe(`At most ${max} characters`);

export const requiredText = (max) => text(max).min(1, 'Must not be empty');

/** Blank, null and absent all become null. */
export const optionalText = (max) =>
  text(max)
    .nullish()
    .transform((value) => value || null);

export const identifier = z.string().overwrite(clean).min(1).max(200);
export const keyHeaders = z.looseObject({ 'idempotency-key': identifier });
export const idParams = z.object({ id: identifier });

export const phone = z
  .string()
  .max(64)
  .transform(normalizePhone)
  .refine(Boolean, 'Not a +7 number of 11 digits');

export const roubles = z.int().min(0).max(10_000_000);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lon: longitude });

export const address = z.object({
  label: requiredText(LABEL_MAX),
  ...point.shape,
  entrance: z
    .union([text(ENTRANCE_MAX), z.int()])
    .nullish()
    .transform((value) => String(value ?? '') || undefined),
});

export const stops = z.array(address).max(MAX_STOPS);
export const tariff = z.enum(TARIFF_CODES);
export const paymentMethod = z.enum(PAYMENT_METHODS);

export const wishes = z
  .object({
    childSeat: z.boolean(),
    cardReader: z.boolean(),
    forOther: z.boolean(),
    otherPhone: z.string().max(64).nullable(),
    comment: text(COMMENT_MAX).nullable(),
  })
  .partial();

/** Null counts as absent. */
export const optional = (schema, fallback) =>
  schema.nullish().transform((value) => value ?? fallback);

/** A number in a query string, where an empty value is absent and not zero. */
export const queryNumber = (schema) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? (value.trim() ? Number(value) : undefined) : value),
    schema,
  );

export const paged = z.object({ cursor: queryNumber(z.int().positive().optional()) });
export const queryFlag = z.stringbool().optional();

export const time = z.iso.datetime();
export const nextCursor = z.string().nullable();
export const empty = z.object({});

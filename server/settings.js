import { isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { SettingsError } from './SettingsError.js';

const DAILY_CODES_PER_HOURLY = 20;

const wording = (expected) => ({
  error: ({ input }) =>
    input === undefined ? `is missing: set it to ${expected}` : `must be ${expected}`,
});
const matching = (pattern, expected) =>
  z.string(wording(expected)).regex(pattern, wording(expected));
const whole = (min, max) => {
  const message = wording(`a whole number from ${min} to ${max}`);
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};

const count = whole(1, 1e9);
const httpUrl = z.url({ protocol: /^https?$/, ...wording('an http:// or https:// address') });
const randomText = matching(/^.{32,}$/, 'at least 32 random characters');
const webhookSecret = matching(
  /^whsec_(?:[A-Za-z0-9+/]{4}){8,}(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/,
  'whsec_ followed by at least 24 random bytes in base64',
);
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const storage = z.object({
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: matching(/^postgres(ql)?:\/\//, 'a postgres:// address').optional(),
});

const server = storage.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65535).default(8080),
  PUBLIC_URL: httpUrl.optional(),
  TOKEN_SECRET: randomText,
  DISPATCH_URL: httpUrl,
  DISPATCH_SECRET: webhookSecret,
  PAYMENTS_URL: httpUrl.optional(),
  PAYMENTS_SECRET: webhookSecret.optional(),
  SEARCH_TIMEOUT_S: whole(1, 86_400).default(600),
  ACCESS_TOKEN_TTL_S: whole(1, 86_400).default(3600),
  MAX_ACTIVE_ORDERS: count.default(10),
  RATE_LIMIT_PER_MIN: count.default(600),
  SIGN_IN_LIMIT_PER_HOUR: count.default(600),
  SIGN_IN_LIMIT_PER_DAY: count.optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (list) => list.every((entry) => proxy.safeParse(entry).success),
      'must list addresses, CIDR ranges or the word loopback, with commas between them',
    )
    .optional(),
  METRICS_TOKEN: randomText.optional(),
  LOG_LEVEL: matching(
    /^(debug|info|warn|error|silent)$/,
    'debug, info, warn, error or silent',
  ).default('info'),
});

const serverWithCards = server.extend({ PAYMENTS_URL: httpUrl, PAYMENTS_SECRET: webhookSecret });

// An env file may leave blanks, a Windows line end or quotes around a value.
const tidy = (value) =>
  String(value ?? '')
    .trim()
    .replace(/^(["'])(.*)\1$/, '$2') || undefined;

function parse(schema, env) {
  const names = Object.keys(schema.shape);
  const result = schema.safeParse(Object.fromEntries(names.map((name) => [name, tidy(env[name])])));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path[0]} ${message}.`);
  throw new SettingsError([...new Set(problems)].join('\n'));
}

/** Where the data is. Unlike `readSettings`, this needs no secrets. */
export function readStorageSettings(env) {
  const { DATA_DIR, DATABASE_URL } = parse(storage, env);
  return { dataDir: resolve(DATA_DIR), databaseUrl: DATABASE_URL };
}

export function readSettings(env) {
  const hasCards = tidy(env.PAYMENTS_URL) || tidy(env.PAYMENTS_SECRET);
  const values = parse(hasCards ? serverWithCards : server, env);
  const { HOST: host, PORT: port } = values;
  const ownUrl = `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  return {
    ...readStorageSettings(env),
    host,
    port,
    publicUrl: (values.PUBLIC_URL ?? ownUrl).replace(/\/+$/, ''),
    tokenSecret: values.TOKEN_SECRET,
    dispatch: { url: values.DISPATCH_URL, secret: values.DISPATCH_SECRET },
    payments: hasCards ? { url: values.PAYMENTS_URL, secret: values.PAYMENTS_SECRET } : null,
    searchTimeoutS: values.SEARCH_TIMEOUT_S,
    accessTokenTtlS: values.ACCESS_TOKEN_TTL_S,
    maxActiveOrders: values.MAX_ACTIVE_ORDERS,
    rateLimitPerMin: values.RATE_LIMIT_PER_MIN,
    signInLimitPerHour: values.SIGN_IN_LIMIT_PER_HOUR,
    signInLimitPerDay:
      values.SIGN_IN_LIMIT_PER_DAY ?? values.SIGN_IN_LIMIT_PER_HOUR * DAILY_CODES_PER_HOURLY,
    trustedProxies: values.TRUSTED_PROXIES,
    metricsToken: values.METRICS_TOKEN,
    logLevel: values.LOG_LEVEL,
  };
}

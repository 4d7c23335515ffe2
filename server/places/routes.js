import { z } from 'zod';
import { QUERY_MAX } from '../../rules/limits.js';
import * as field from '../http/fields.js';
import { operation } from '../http/openApi.js';
import { savedAddress } from '../orders/schemas.js';
import { recentPlaces } from './recent.js';

const MAX_ZOOM = 24;

const townAnswer = z.object({
  name: z.string(),
  bbox: z.array(z.number()).length(4).describe('West, south, east, north'),
  area: z.looseObject({ type: z.string() }).optional().describe('A GeoJSON geometry'),
  center: field.point,
  tariffs: z.array(
    z.object({
      code: field.tariff,
      title: z.string(),
      baseFare: field.roubles,
      perKm: field.roubles,
      perMin: field.roubles,
      minFare: field.roubles,
    }),
  ),
  dispatcherPhone: z.string(),
  carrier: z.string(),
  cards: z.boolean(),
  demo: z.boolean(),
  tilesVersion: z.string(),
});

const place = z
  .object({
    label: z.string(),
    detail: z.string(),
    ...field.point.shape,
    kind: z.enum(['house', 'street', 'place', 'point']),
    inArea: z.boolean(),
    entrance: z.string().optional(),
    typedNumber: z.string().optional(),
  })
  .meta({ id: 'Place' });

const recent = z.object({
  destinations: z.array(savedAddress),
  lastOrder: z.object({ tariff: field.tariff, paymentMethod: field.paymentMethod }).nullable(),
  entrances: z.record(z.string(), z.string()),
});

const searchQuery = z.object({
  q: field.text(QUERY_MAX),
  lat: field.queryNumber(field.latitude.optional()),
  lon: field.queryNumber(field.longitude.optional()),
});
const reverseQuery = z.object({
  lat: field.queryNumber(field.latitude),
  lon: field.queryNumber(field.longitude),
});

const tileIndex = (max) => field.queryNumber(z.int().min(0).max(max));
const tileParams = z.object({
  z: tileIndex(MAX_ZOOM),
  x: tileIndex(2 ** MAX_ZOOM),
  y: tileIndex(2 ** MAX_ZOOM),
});

export function townRoutes(app, { town, firm, provider, demo }) {
  const { name, bbox, center, area, version } = town;
  const { tariffs, dispatcherPhone, carrier } = firm;
  const brief = {
    name,
    bbox,
    center,
    tariffs,
    dispatcherPhone,
    carrier,
    cards: Boolean(provider),
    demo,
    tilesVersion: String(version),
  };
  const [short, whole] = [brief, { ...brief, area }].map((answer) => JSON.stringify(answer));
  app.get(
    '/v1/town',
    operation(
      'The town and its tariffs',
      { querystring: z.object({ area: field.queryFlag }) },
      townAnswer,
    ),
    ({ query }, reply) => reply.type('application/json').send(query.area === false ? short : whole),
  );
}

export function tileRoutes(app, { town }) {
  const schema = { summary: 'A gzipped vector tile, or 204 for an empty one', params: tileParams };
  app.get('/v1/tiles/:z/:x/:y.mvt', { schema }, ({ params, query }, reply) => {
    const tile = town.tile(params.z, params.x, params.y);
    reply.header('cache-control', `public, max-age=${query.v ? '31536000, immutable' : '3600'}`);
    if (!tile) return reply.code(204).send();
    return reply
      .type('application/vnd.mapbox-vector-tile')
      .header('content-encoding', 'gzip')
      .send(tile);
  });
}

export function placeRoutes(app, ctx) {
  const { town } = ctx;
  const located = (found) => ({ ...found, inArea: town.contains(found) });

  app.get(
    '/v1/places/search',
    operation(
      'Addresses and places, best first',
      { querystring: searchQuery },
      z.object({ results: z.array(place) }),
    ),
    ({ query: { q, lat, lon } }) => {
      const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
      return { results: q ? town.search(q, { near }).map(located) : [] };
    },
  );
  app.get(
    '/v1/places/reverse',
    operation('The address at a point', { querystring: reverseQuery }, place),
    ({ query: at }) => {
      const found = town.reverse(at) ?? {
        label: `${at.lat.toFixed(5)}, ${at.lon.toFixed(5)}`,
        detail: '',
        kind: 'point',
      };
      return located({ ...found, ...at });
    },
  );
  app.get('/v1/places/recent', operation("The rider's latest choices", {}, recent), ({ session }) =>
    recentPlaces(ctx, session.userId),
  );
}

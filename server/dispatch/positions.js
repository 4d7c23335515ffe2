import { sql } from 'kysely';
import { hasCar } from '../../rules/status.js';
import { statement } from '../db/statement.js';
import { etaOf } from '../orders/car.js';
import { HOUR, isoTime } from '../time.js';
import { isNewEvent } from '../webhooks/receive.js';

const POSITION = {
  orderId: 'text',
  orderVersion: 'bigint',
  lat: 'double precision',
  lon: 'double precision',
  heading: 'bigint',
  at: 'bigint',
};
const ETA = { etaMin: 'bigint', etaAt: 'bigint', etaVersion: 'bigint' };
const TYPES = { ...POSITION, ...ETA };
const COLUMNS = Object.keys(TYPES);

const ordersByIds = statement((db, p, dialect) =>
  db
    .selectFrom('orders')
    .select(['id', 'userId', 'status', 'version'])
    .where(dialect.oneOf('id', p.ids)),
);

const fromElement = (column, index) =>
  sql`cast(value ->> ${sql.lit(index)} as ${sql.raw(TYPES[column])})`.as(column);

// A report without an ETA keeps the last one.
const updated = (column) => {
  const sent = sql.ref(`excluded.${column}`);
  return [column, column in ETA ? sql`coalesce(${sent}, ${sql.ref(`positions.${column}`)})` : sent];
};

/** One statement for a whole batch, which comes as a JSON array of rows. */
const savePositions = statement((db, p, dialect) =>
  db
    .insertInto('positions')
    .columns(COLUMNS)
    .expression(
      db
        .selectFrom(dialect.elementsOf(p.rows))
        .select(COLUMNS.map(fromElement))
        .where(sql`true`),
    )
    .onConflict((conflict) =>
      conflict.column('orderId').doUpdateSet(Object.fromEntries(COLUMNS.slice(1).map(updated))),
    ),
);

async function storeAndPublish(ctx, tx, positions) {
  const latest = new Map(positions.map((position) => [position.orderId, position]));
  const orders = (await tx.all(ordersByIds, { ids: [...latest.keys()] })).filter(hasCar);
  // Batches that overlap lock their rows in the same order.
  orders.sort((a, b) => (a.id < b.id ? -1 : 1));
  const now = ctx.now();
  const at = isoTime(now);
  const rows = orders.map(({ id: orderId, userId, version }) => {
    const { lat, lon, heading, ...reported } = latest.get(orderId);
    const { etaMin, etaAt } = etaOf(reported, now);
    ctx.live.publish(tx, userId, 'driver.position', {
      orderId,
      lat,
      lon,
      heading,
      etaMin,
      etaAt: isoTime(etaAt),
      at,
    });
    return [orderId, version, lat, lon, heading, now, etaMin, etaAt, etaAt && version];
  });
  tx.run(savePositions, { rows: JSON.stringify(rows) });
}

/** Stored before the answer, so the next edit on any server sees it, but with no wait for the disk. */
export const recordPositions = (ctx, eventKey, positions) =>
  ctx.db.transaction(
    async (tx) => {
      if (await isNewEvent(ctx, tx, eventKey, HOUR)) await storeAndPublish(ctx, tx, positions);
    },
    { durable: false },
  );

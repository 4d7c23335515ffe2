import { sql } from 'kysely';
import { amountOwed } from '../../rules/payment.js';
import { listedUntil } from '../../rules/status.js';
import { newestFirst, readPage } from '../db/pages.js';
import { columns, statement } from '../db/statement.js';

const ORDERS_PER_PAGE = 30;
const CHANGING = ['status', 'version', 'listedUntil', 'owed', 'data'];
const POSITION = ['orderVersion', 'lat', 'lon', 'heading', 'at', 'etaMin', 'etaAt', 'etaVersion'];

const withPosition = (db) =>
  db
    .selectFrom('orders')
    .leftJoin('positions', 'orderId', 'id')
    .select(['seq', 'data', ...POSITION]);
const ofUser = (db, p) => withPosition(db).where('userId', '=', p.userId);

const insertRow = statement((db, p) =>
  db
    .insertInto('orders')
    .values(columns(p, ['id', 'userId', ...CHANGING]))
    .returning('seq'),
);
const updateRow = statement((db, p) =>
  db.updateTable('orders').set(columns(p, CHANGING)).where('id', '=', p.id),
);
const rowById = statement((db, p) => withPosition(db).where('id', '=', p.id));
const historyRows = statement((db, p) => newestFirst(ofUser(db, p), p, ORDERS_PER_PAGE));
// Sorted afterwards: asked to sort, a planner would walk the rider's whole history instead.
const activeRows = statement((db, p) => ofUser(db, p).where('listedUntil', '>', p.now));
const owedRows = statement((db, p) => ofUser(db, p).where('owed', '>', sql.lit(0)));

export const countActiveByStatus = statement((db, p) =>
  db
    .selectFrom('orders')
    .select(['status', db.fn.countAll().as('count')])
    .where('listedUntil', '>', p.now)
    .groupBy('status'),
);

function toRow({ seq, position, ...order }) {
  const { id, userId, status, version } = order;
  return {
    id,
    userId,
    status,
    version,
    listedUntil: listedUntil(order),
    owed: amountOwed(order) || null,
    data: JSON.stringify(order),
  };
}

const fromRow = ({ seq, data, ...position }) =>
  Object.assign(JSON.parse(data), { seq, position: position.at === null ? null : position });

const newestOf = (rows) => rows.map(fromRow).sort((a, b) => b.seq - a.seq);

/** Gives the order's `seq`. */
export const insertOrder = async (tx, order) => (await tx.get(insertRow, toRow(order))).seq;
export const updateOrder = (tx, order) => tx.run(updateRow, toRow(order));

export async function readOrder(reader, id) {
  const row = await reader.get(rowById, { id });
  return row && fromRow(row);
}

export async function readHistory(reader, values) {
  const { rows, nextCursor } = await readPage(reader, historyRows, values, ORDERS_PER_PAGE);
  return { orders: rows.map(fromRow), nextCursor };
}

export const readActive = async (reader, userId, now) =>
  newestOf(await reader.all(activeRows, { userId, now }));

/** Orders whose charge is pending or was declined. */
export const readOwed = async (reader, userId) => newestOf(await reader.all(owedRows, { userId }));

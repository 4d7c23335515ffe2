import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import { countBacklog } from '../jobs/queries.js';
import { countActiveByStatus } from '../orders/queries.js';

export function createMetrics(ctx) {
  const registry = new Registry();
  const metric = (Kind, name, help, options) =>
    new Kind({ name: `taxi_${name}`, help, registers: [registry], ...options });

  const countedBy = (label, query) => ({
    labelNames: [label],
    async collect() {
      const rows = await ctx.db.all(query, { now: ctx.now() });
      this.reset();
      for (const row of rows) this.set({ [label]: row[label] }, row.count);
    },
  });

  metric(
    Gauge,
    'active_orders',
    'Active orders of the town',
    countedBy('status', countActiveByStatus),
  );
  metric(
    Gauge,
    'job_backlog',
    'Jobs that are due, running or being retried',
    countedBy('type', countBacklog),
  );
  metric(Gauge, 'live_sockets', 'Sockets open on this server', {
    collect() {
      this.set(ctx.live.size);
    },
  });
  return {
    registry,
    statusesReached: metric(
      Counter,
      'orders_total',
      'Orders that reached a status on this server',
      {
        labelNames: ['status'],
      },
    ),
    timeToCar: metric(Histogram, 'time_to_car_seconds', 'From the start of a search to a driver', {
      buckets: [5, 15, 30, 60, 120, 300, 600],
    }),
  };
}

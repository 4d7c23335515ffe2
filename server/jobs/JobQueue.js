import { setTimeout as sleep } from 'node:timers/promises';
import { newId } from '../db/ids.js';
import { SECOND } from '../time.js';
import { deleteJobs, firstDueOfEach, insertJob, leaseJobs, postponeJob } from './queries.js';

const POLL_MS = 200;
// Longer than any outgoing request may take.
const LEASE_MS = 15 * SECOND;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10 * SECOND;
const LANE_WIDTH = 64;
const DRAIN_MS = 3 * SECOND;
const RELAXED = { durable: false };

const retryDelay = (attempts) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (attempts - 1)) * (1 - Math.random() / 4);

/**
 * Work that is stored with its cause and done at least once. Each type has a lane of its own, so
 * jobs that hang delay no other type. A handler that throws is tried again, and one that returns
 * `{ runAt }` is run again then.
 */
export class JobQueue {
  #lanes;
  #firstDue;
  #running = new Set();
  #finished = [];
  #stopping = new AbortController();
  #polling;

  constructor(ctx, handlers) {
    this.ctx = ctx;
    const lane = ([type, handle]) => [
      type,
      { type, handle, busy: 0, backlog: false, leasing: false },
    ];
    this.#lanes = new Map(Object.entries(handlers).map(lane));
    this.#firstDue = firstDueOfEach(Object.keys(handlers));
  }

  /** `userId` marks a job that erasing that rider removes. After `expiresAt` it is dropped. */
  add(tx, type, data, { userId, runAt, expiresAt } = {}) {
    const lane = this.#lanes.get(type);
    const now = this.ctx.now();
    const job = {
      id: newId(),
      type,
      userId,
      payload: JSON.stringify(data),
      attempts: 0,
      runAt: runAt ?? now,
      expiresAt,
    };
    // Stored already leased, a job starts right after the commit and is never read back.
    if (runAt === undefined && lane.busy < LANE_WIDTH && !this.#stopped) {
      job.attempts = 1;
      job.runAt = now + LEASE_MS;
      tx.afterCommit(() => this.#track(this.#run(lane, job)));
    }
    tx.run(insertJob, job);
  }

  start() {
    this.#polling = this.#keepPolling();
  }

  /** Lets running jobs finish for a moment, then calls `interrupt` to fail those that still wait. */
  async stop(interrupt) {
    this.#stopping.abort();
    await this.#polling;
    await Promise.race([this.#idle(), sleep(DRAIN_MS, null, { ref: false })]);
    await interrupt();
    await this.#idle();
    await this.#forgetFinished().catch(this.#report);
  }

  get #stopped() {
    return this.#stopping.signal.aborted;
  }

  #report = (err) => this.ctx.log.error({ err }, 'the job queue cannot use the database');

  async #idle() {
    while (this.#running.size > 0) await Promise.all(this.#running);
  }

  #track(work) {
    const tracked = work.catch(this.#report).then(() => this.#running.delete(tracked));
    this.#running.add(tracked);
  }

  async #keepPolling() {
    while (!this.#stopped) {
      const failed = await this.#poll().catch((err) => this.#report(err) ?? true);
      await sleep(failed ? SECOND : POLL_MS, null, {
        signal: this.#stopping.signal,
        ref: false,
      }).catch(() => {});
    }
  }

  async #poll() {
    await this.#forgetFinished();
    const due = await this.ctx.db.get(this.#firstDue, { now: this.ctx.now() });
    for (const lane of this.#lanes.values()) if (due[lane.type]) this.#track(this.#fill(lane));
  }

  async #forgetFinished() {
    const ids = this.#finished.slice();
    if (ids.length === 0) return;
    await this.ctx.db.transaction((tx) => tx.run(deleteJobs, { ids }), RELAXED);
    this.#finished.splice(0, ids.length);
  }

  async #fill(lane) {
    const limit = LANE_WIDTH - lane.busy;
    if (lane.leasing || limit <= 0 || this.#stopped) return;
    lane.leasing = true;
    try {
      const now = this.ctx.now();
      const lease = { type: lane.type, now, until: now + LEASE_MS, limit };
      const jobs = await this.ctx.db.transaction((tx) => tx.all(leaseJobs, lease), RELAXED);
      lane.backlog = jobs.length >= limit;
      for (const job of jobs) this.#track(this.#run(lane, job));
    } finally {
      lane.leasing = false;
    }
  }

  async #run(lane, job) {
    const { db, now, log } = this.ctx;
    let again;
    lane.busy++;
    try {
      if (now() < (job.expiresAt ?? Infinity)) again = await lane.handle(this.ctx, job);
      else log.warn({ job: job.id, type: job.type }, 'a job expired before it could be done');
    } catch (err) {
      // Logging only tries 1, 2, 4, 8… keeps an outage from flooding the log.
      if (Number.isInteger(Math.log2(job.attempts))) {
        log.warn({ err, job: job.id, type: job.type, attempts: job.attempts }, 'a job failed');
      }
      again = { runAt: Math.round(now() + retryDelay(job.attempts)), attempts: job.attempts };
    }
    lane.busy--;
    if (again?.runAt) {
      return db.transaction(
        (tx) => tx.run(postponeJob, { id: job.id, attempts: 0, ...again }),
        RELAXED,
      );
    }
    this.#finished.push(job.id);
    // Only success speeds a lane up, so a dead receiver is tried at the pace of the poll.
    if (lane.backlog && lane.busy <= LANE_WIDTH / 2) await this.#fill(lane);
  }
}

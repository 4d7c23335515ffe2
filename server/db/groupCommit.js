import { setImmediate as nextTurn } from 'node:timers/promises';
import { StorageError, Transaction } from './Transaction.js';

const MAX_GROUP = 256;

/**
 * Transactions that wait at the same time share one SQLite commit, and so one fsync. Each has its own
 * savepoint, and none is answered before the commit. A transaction must await only its own queries.
 */
export function createGroupCommit(connection, execute, log) {
  const [begin, commit, rollback, savepoint, release, undo] = [
    'begin immediate',
    'commit',
    'rollback',
    'savepoint member',
    'release member',
    'rollback to member',
  ].map((text) => connection.prepare(text));
  const waiting = [];
  let running = null;
  let syncing = true;

  async function attempt(member) {
    savepoint.run();
    try {
      member.result = await member.work(member.tx);
    } catch (error) {
      // A full disk can roll back the whole group.
      if (!connection.inTransaction) throw error;
      member.error = error;
      undo.run();
    }
    release.run();
  }

  async function commitTogether(group) {
    try {
      if (syncing !== group.some(({ durable }) => durable)) {
        connection.exec(`pragma synchronous = ${syncing ? 'normal' : 'full'}`);
        syncing = !syncing;
      }
      begin.run();
      for (const member of group) await attempt(member);
      commit.run();
    } catch (error) {
      for (const member of group) member.error = new StorageError(error);
      if (connection.inTransaction) rollback.run();
    }
  }

  async function commitWaiting() {
    do {
      await nextTurn();
      const group = waiting.splice(0, MAX_GROUP);
      await commitTogether(group).catch((err) => log.error({ err }, 'a rollback failed'));
      for (const { tx, error, result, resolve, reject } of group) {
        if (error) reject(error);
        else {
          tx.committed(log);
          resolve(result);
        }
      }
    } while (waiting.length > 0);
    running = null;
  }

  return {
    /** With `durable: false` the change outlives a crash of the process, but maybe not a power cut. */
    transaction: (work, { durable = true } = {}) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, durable, resolve, reject, tx: new Transaction(execute) });
        running ??= commitWaiting();
      }),
    drain: async () => running,
  };
}

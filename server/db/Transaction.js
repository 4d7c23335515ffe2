export class Reader {
  /** `execute(statement, values)` gives the rows, or a promise of them. */
  constructor(execute) {
    this.execute = execute;
  }

  async all(query, values) {
    return this.execute(query, values);
  }

  async get(query, values) {
    return (await this.execute(query, values))[0];
  }
}

export class Transaction extends Reader {
  #followers = [];

  /** A write that need not be awaited: it keeps its turn, and its failure fails the transaction. */
  run(query, values) {
    this.execute(query, values);
  }

  afterCommit(follower) {
    this.#followers.push(follower);
  }

  /** What was committed stays a success, whatever a follower does. */
  committed(log) {
    for (const follower of this.#followers) {
      try {
        follower();
      } catch (err) {
        log.error({ err }, 'a step after a commit failed');
      }
    }
  }
}

/** The database failed, as opposed to refusing: the caller may try again. */
export class StorageError extends Error {
  name = 'StorageError';

  constructor(cause) {
    super(cause.message || cause.code, { cause });
    this.code = cause.code;
  }
}

import { sql } from 'kysely';

// Times are epoch milliseconds, flags are 0 or 1, and `data` is JSON. A `?` allows null.
const TYPES = { text: 'text', int: 'bigint', real: 'double precision' };

const TABLES = {
  users: {
    columns: {
      id: 'text',
      phone: 'text?',
      formerPhone: 'text?',
      name: 'text?',
      referralCode: 'text',
      referredBy: 'text?',
      referralPaid: 'int',
      bonusBalance: 'int',
      openOrders: 'int',
      debt: 'int',
      createdAt: 'int',
      deletionRequestedAt: 'int?',
    },
    unique: [['id'], ['phone'], ['referralCode']],
    sparse: [['formerPhone'], ['referredBy']],
    check: sql`"bonusBalance" >= 0 and "debt" >= 0`,
  },
  signInCodes: {
    columns: {
      phoneHash: 'text',
      codeHash: 'text',
      wrongTries: 'int',
      sentAt: 'int',
      expiresAt: 'int',
    },
    unique: [['phoneHash']],
    indexes: [['expiresAt']],
  },
  counters: {
    columns: { key: 'text', count: 'int', expiresAt: 'int' },
    unique: [['key']],
    indexes: [['expiresAt']],
  },
  sessions: {
    columns: { id: 'text', userId: 'text', usedGeneration: 'int', expiresAt: 'int' },
    unique: [['id']],
    indexes: [['userId'], ['expiresAt']],
  },
  refreshTokens: {
    columns: { hash: 'text', sessionId: 'text', generation: 'int', expiresAt: 'int' },
    unique: [['hash']],
    indexes: [['sessionId'], ['expiresAt']],
  },
  orders: {
    sequenced: true,
    columns: {
      id: 'text',
      userId: 'text',
      status: 'text',
      version: 'int',
      listedUntil: 'int?',
      owed: 'int?',
      data: 'text',
    },
    unique: [['id']],
    indexes: [['userId', 'seq']],
    sparse: [
      ['userId', 'listedUntil'],
      ['userId', 'owed'],
    ],
  },
  positions: {
    columns: {
      orderId: 'text',
      orderVersion: 'int',
      lat: 'real',
      lon: 'real',
      heading: 'int',
      at: 'int',
      etaMin: 'int?',
      etaAt: 'int?',
      etaVersion: 'int?',
    },
    unique: [['orderId']],
  },
  requestKeys: {
    columns: {
      userId: 'text',
      key: 'text',
      fingerprint: 'text',
      response: 'text',
      expiresAt: 'int',
    },
    unique: [['userId', 'key']],
    indexes: [['expiresAt']],
  },
  messages: {
    sequenced: true,
    columns: { id: 'text', orderId: 'text', clientId: 'text?', data: 'text' },
    unique: [['orderId', 'clientId']],
    indexes: [['orderId', 'seq']],
  },
  templates: {
    sequenced: true,
    columns: { id: 'text', userId: 'text', data: 'text' },
    unique: [['userId', 'id']],
  },
  cards: {
    sequenced: true,
    columns: {
      id: 'text',
      userId: 'text',
      providerToken: 'text',
      last4: 'text',
      brand: 'text',
      isDefault: 'int',
    },
    unique: [['userId', 'id']],
  },
  cardForms: {
    columns: { id: 'text', userId: 'text', used: 'int', expiresAt: 'int' },
    unique: [['id']],
    indexes: [['expiresAt']],
  },
  bonusEntries: {
    sequenced: true,
    columns: {
      id: 'text',
      userId: 'text',
      amount: 'int',
      reason: 'text',
      orderId: 'text?',
      createdAt: 'int',
    },
    indexes: [['userId', 'seq']],
  },
  jobs: {
    columns: {
      id: 'text',
      type: 'text',
      userId: 'text?',
      payload: 'text',
      attempts: 'int',
      runAt: 'int',
      expiresAt: 'int?',
    },
    unique: [['id']],
    indexes: [['type', 'runAt']],
  },
  receivedEvents: {
    columns: { key: 'text', expiresAt: 'int' },
    unique: [['key']],
    indexes: [['expiresAt']],
  },
};

async function createTable(db, dialect, name, { sequenced, columns, check, ...keys }) {
  let table = db.schema.createTable(name);
  if (sequenced) table = dialect.addSequence(table);
  for (const [column, type] of Object.entries(columns)) {
    table = table.addColumn(column, TYPES[type.replace('?', '')], (definition) =>
      type.endsWith('?') ? definition : definition.notNull(),
    );
  }
  if (check) table = table.addCheckConstraint(`${name}_check`, check);
  await table.execute();

  const index = (on) =>
    db.schema
      .createIndex([name, ...on].join('_'))
      .on(name)
      .columns(on);
  for (const on of keys.unique ?? []) await index(on).unique().execute();
  for (const on of keys.indexes ?? []) await index(on).execute();
  // A sparse index holds only the few rows whose last column is set.
  for (const on of keys.sparse ?? []) await index(on).where(on.at(-1), 'is not', null).execute();
}

export async function createFirstTables(db, dialect) {
  for (const [name, table] of Object.entries(TABLES)) await createTable(db, dialect, name, table);
}

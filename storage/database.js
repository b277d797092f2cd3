import { createQueue } from "../utils/pacing.js";
import { MIGRATIONS } from "./migrations.js";

export const CACHE_KB = 2000;

/** Why stored data cannot be opened: "key", "newer", "noCipher" or "otherTab". */
export class OpenError extends Error {
  constructor(reason) {
    super(`The database cannot be opened: ${reason}`);
    this.reason = reason;
  }
}

/**
 * Brings a keyed connection (expo-sqlite's async interface) up to date and queues all work on it,
 * because a second connection would have no key and a transaction does not keep other queries out.
 */
export async function openDatabase(sql, migrations = MIGRATIONS) {
  const db = queueWorkOn(sql);
  try {
    const version = await storedVersion(sql);
    if (version > migrations.length) throw new OpenError("newer");
    await sql.execAsync(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA secure_delete = ON;
      PRAGMA cache_size = -${CACHE_KB};
      PRAGMA foreign_keys = ON;`);
    if (version < migrations.length) {
      const steps = migrations.slice(version).join(";");
      await db.write(() => sql.execAsync(`${steps}; PRAGMA user_version = ${migrations.length}`));
    }
    return db;
  } catch (error) {
    await sql.closeAsync();
    throw error;
  }
}

async function storedVersion(sql) {
  try {
    return (await sql.getFirstAsync("PRAGMA user_version")).user_version;
  } catch (error) {
    // A wrong key shows only at the first read.
    throw /not a database/.test(String(error)) ? new OpenError("key") : error;
  }
}

function queueWorkOn(sql) {
  const afterWriters = createQueue();
  const afterQueries = createQueue();
  const alone = (task) => afterWriters(() => afterQueries(task));
  const listeners = new Set();
  let closing;

  async function transact(task) {
    await sql.execAsync("BEGIN IMMEDIATE");
    try {
      const result = await task(sql);
      await sql.execAsync("COMMIT");
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      if (await sql.isInTransactionAsync()) await sql.execAsync("ROLLBACK");
      throw error;
    }
  }

  return {
    read: (task) => afterQueries(() => task(sql)),

    async write(task) {
      const result = await alone(() => transact(task));
      listeners.forEach((listener) => listener());
      return result;
    },

    /** A long read that sees one state of the data: writes wait for it, other reads do not. */
    snapshot: (task) => afterWriters(() => task(sql)),

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => (closing ??= alone(() => sql.closeAsync())),
  };
}

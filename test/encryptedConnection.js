// expo-sqlite's async interface over a real SQLCipher file, for tests and scripts in Node.
import Database from "better-sqlite3-multiple-ciphers";

// The phone binds booleans as 0 and 1, and takes ?1 and ?2 from a list.
function bound(source, params = []) {
  const values = params.map((value) => (typeof value === "boolean" ? Number(value) : value));
  if (!/\?\d/.test(source)) return values;
  return Object.fromEntries(values.map((value, index) => [index + 1, value]));
}

/** As on a phone, it has no key until `PRAGMA key` runs, and foreign keys start off. */
export function openCipherFile(path) {
  const sqlite = new Database(path);
  if (path !== ":memory:") sqlite.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");
  return sqlite.exec("PRAGMA foreign_keys = OFF");
}

export function connectToFile(path) {
  const sqlite = openCipherFile(path);
  const call = (method) => async (source, params) =>
    sqlite.prepare(source)[method](bound(source, params));
  const get = call("get");
  return {
    execAsync: async (source) => void sqlite.exec(source),
    runAsync: call("run"),
    getAllAsync: call("all"),
    getFirstAsync: async (source, params) => (await get(source, params)) ?? null,
    isInTransactionAsync: async () => sqlite.inTransaction,
    closeAsync: async () => void sqlite.close(),
  };
}

export const TEST_KEY = "0123456789abcdef".repeat(4);

export const keyPragma = (key) => `PRAGMA key = "x'${key}'"`;

export async function connectWithKey(path, key = TEST_KEY) {
  const connection = connectToFile(path);
  await connection.execAsync(keyPragma(key));
  return connection;
}

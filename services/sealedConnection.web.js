// SQLite in the browser has no cipher, so the database lives in memory and only sealed copies are
// stored: an image of it, and the statements of each small write since. That keeps the cost of a
// save the same at any size.
import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { get, promisifyRequest } from "idb-keyval";
import { OpenError } from "../storage/database";
import { decodeUtf8, encodeUtf8 } from "../utils/text";
import { changeDurably, seal, store, unseal } from "./sealedStore";

export const IMAGE = "image";
const MAX_WRITES_SINCE_IMAGE = 50;
const MAX_WRITE_CHARACTERS = 64 * 1024;
const NEW_CONNECTION = { useNewConnection: true };

const isDelete = ([source]) => source.startsWith("DELETE");

// Writes are stored under the numbers 0, 1, 2…
const allWrites = () => IDBKeyRange.bound(0, Infinity);

export const removeSealedData = () =>
  changeDurably((values) => {
    values.delete(IMAGE);
    values.delete(allWrites());
  });

async function readStored(key) {
  const image = await get(IMAGE, store);
  const writes = await store("readonly", (values) => promisifyRequest(values.getAll(allWrites())));
  if (!image) return [];
  try {
    return await Promise.all([image, ...writes].map((sealed) => unseal(key, sealed)));
  } catch {
    throw new OpenError("key");
  }
}

async function loadStored(key) {
  const [memory, [image, ...writes]] = await Promise.all([
    openDatabaseAsync(":memory:", NEW_CONNECTION),
    readStored(key),
  ]);
  if (image) {
    // A deserialized database crashes when it grows, so it is copied into a fresh one.
    const stored = await deserializeDatabaseAsync(image, NEW_CONNECTION);
    await backupDatabaseAsync({ sourceDatabase: stored, destDatabase: memory });
    await stored.closeAsync();
  }
  await memory.execAsync("PRAGMA foreign_keys = ON");
  const statements = writes.flatMap((write) => JSON.parse(decodeUtf8(write)));
  for (const [source, params] of statements) await memory.runAsync(source, params);
  return { memory, writeCount: writes.length, hasDeletes: statements.some(isDelete) };
}

/** A connection whose COMMIT resolves only once the write is stored, and undoes it otherwise. */
export async function openSealedConnection(key) {
  let { memory, writeCount, hasDeletes } = await loadStored(key);
  // The open transaction's statements, or null once it needs a whole new image.
  let statements = null;
  let characters = 0;
  let renewal;

  async function storeImage() {
    const sealed = await seal(key, await memory.serializeAsync());
    await changeDurably((values) => {
      values.put(sealed, IMAGE);
      values.delete(allWrites());
    });
    writeCount = 0;
    hasDeletes = false;
  }

  async function storeStatements() {
    const sealed = await seal(key, encodeUtf8(JSON.stringify(statements)));
    await changeDurably((values) => values.put(sealed, writeCount));
    writeCount++;
    hasDeletes ||= statements.some(isDelete);
  }

  // A new image drops what was deleted and keeps the next launch quick. Everything is stored
  // already, so only the next write waits for it, and after a failure that write tries again.
  function renewImageIfDue() {
    if (hasDeletes || writeCount >= MAX_WRITES_SINCE_IMAGE) renewal = storeImage().catch(() => {});
  }

  async function commit() {
    await memory.execAsync("COMMIT");
    try {
      await (statements ? storeStatements() : storeImage());
      renewImageIfDue();
    } catch (error) {
      await memory.closeAsync();
      ({ memory, writeCount, hasDeletes } = await loadStored(key));
      throw error;
    }
  }

  renewImageIfDue();
  return {
    // A blob comes back from the worker with a copy of SQLite's whole memory.
    slowAtBlobs: true,
    async execAsync(source) {
      if (source === "COMMIT") return commit();
      await renewal;
      statements = source.startsWith("BEGIN") ? [] : null;
      characters = 0;
      return memory.execAsync(source);
    },
    async runAsync(source, params = []) {
      const result = await memory.runAsync(source, params);
      if (result.changes === 0) return result;
      characters += params.join("").length;
      if (characters > MAX_WRITE_CHARACTERS) statements = null;
      statements?.push([source, params]);
      return result;
    },
    getFirstAsync: (source, params) => memory.getFirstAsync(source, params),
    getAllAsync: (source, params) => memory.getAllAsync(source, params),
    isInTransactionAsync: () => memory.isInTransactionAsync(),
    async closeAsync() {
      await renewal;
      await memory.closeAsync();
    },
  };
}

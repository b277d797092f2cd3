// Where the data lives in a browser: sealed in IndexedDB, and open in one tab at a time.
import { get, keys } from "idb-keyval";
import { OpenError } from "../storage/database";
import { IMAGE, openSealedConnection, removeSealedData } from "./sealedConnection";
import { changeDurably, newSealingKey, store } from "./sealedStore";

const KEY = "key";
const WIPE_MARKER = "wipe-in-progress";
// Long enough for a page that is reloading to let go.
const TAB_WAIT_MS = 1500;

const isStored = async (name) => (await keys(store)).includes(name);
let claimed = false;

/** Each tab would hold its own copy in memory, so a second one must never open or write. */
export function claimStorage() {
  if (claimed) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const holdUntilClosed = () => {
      claimed = true;
      resolve();
      return new Promise(() => {});
    };
    navigator.locks
      .request("tracker", { signal: AbortSignal.timeout(TAB_WAIT_MS) }, holdUntilClosed)
      .catch(() => reject(new OpenError("otherTab")));
  });
}

export const databaseExists = () => isStored(IMAGE);

export async function connectToDatabase() {
  if (!(await databaseExists())) {
    const newKey = await newSealingKey();
    await changeDurably((values) => values.put(newKey, KEY));
    // Asks the browser not to clear the data when it is short of space.
    navigator.storage.persist();
  }
  return openSealedConnection(await get(KEY, store));
}

export const removeDatabase = removeSealedData;
export const removeKey = () => changeDurably((values) => values.delete(KEY));
export const isWipeMarked = () => isStored(WIPE_MARKER);
export const markWipe = () => changeDurably((values) => values.put(true, WIPE_MARKER));
export const unmarkWipe = () => changeDurably((values) => values.delete(WIPE_MARKER));

// The browser's storage: values in IndexedDB, sealed with AES-GCM under a key that scripts can use
// but cannot read.
import { createStore, promisifyRequest } from "idb-keyval";

const { subtle } = window.crypto;
const IV_BYTES = 12;

export const store = createStore("tracker", "vault");

export const newSealingKey = () =>
  subtle.generateKey({ name: "AES-GCM", length: 256 }, false, ["encrypt", "decrypt"]);

export async function seal(key, bytes) {
  const iv = window.crypto.getRandomValues(new Uint8Array(IV_BYTES));
  return { iv, data: await subtle.encrypt({ name: "AES-GCM", iv }, key, bytes) };
}

export async function unseal(key, { iv, data }) {
  return new Uint8Array(await subtle.decrypt({ name: "AES-GCM", iv }, key, data));
}

/** Runs `change` on the object store in one transaction, and resolves once that is on disk. */
export function changeDurably(change) {
  return store("readonly", ({ name, transaction: { db } }) => {
    const transaction = db.transaction(name, "readwrite", { durability: "strict" });
    change(transaction.objectStore(name));
    return promisifyRequest(transaction);
  });
}

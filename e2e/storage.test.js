import assert from "node:assert/strict";
import { actionsOn } from "./actions.js";
import { browserTests } from "./browserTests.js";

const test = browserTests();

/** Everything the origin has stored, as text, and the names in the app's own store. */
function storedInBrowser(page) {
  return page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const latin1 = (bytes) => new TextDecoder("latin1").decode(bytes);
    const texts = [JSON.stringify([localStorage, sessionStorage, document.cookie])];
    const names = [];
    for (const { name } of await indexedDB.databases()) {
      const db = await result(indexedDB.open(name));
      for (const store of db.objectStoreNames) {
        const read = (method) => result(db.transaction(store).objectStore(store)[method]());
        names.push(...(await read("getAllKeys")));
        const asText = (_, value) =>
          value instanceof ArrayBuffer
            ? latin1(value)
            : value instanceof CryptoKey
              ? `extractable:${value.extractable}`
              : value;
        texts.push(JSON.stringify(await read("getAll"), asText));
      }
      db.close();
    }
    async function readFolder(folder) {
      for await (const entry of folder.values()) {
        if (entry.kind === "directory") await readFolder(entry);
        else texts.push(latin1(await (await entry.getFile()).arrayBuffer()));
      }
    }
    await readFolder(await navigator.storage.getDirectory());
    return { names, text: texts.join("\n") };
  });
}

async function withNote(open, note) {
  const app = await open();
  await app.press("Skip");
  await app.addBehaviour("Scrolling");
  await app.press("Log Scrolling");
  await app.type("Note (optional)", note);
  return app;
}

async function saveUrge(app) {
  await app.press("Save urge");
  await app.see("Urge saved.");
}

async function countHistory(app) {
  await app.page.goto("/");
  await app.press(/Scrolling\s*History and goal/);
  await app.see("Intensity 5");
  return app.control("button", /^Urge/).count();
}

test("a typed note is nowhere in the browser's storage as plain text", async (open) => {
  const app = await withNote(open, "my secret note");
  await saveUrge(app);
  const { text } = await storedInBrowser(app.page);
  assert.ok(text.length > 50000);
  assert.match(text, /extractable:false/);
  assert.ok(!/secret|Scrolling|SQLite format/.test(text));
});

test("a write that cannot be stored is undone, keeps the form, and works next time", async (open) => {
  const app = await withNote(open, "kept");
  await app.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await app.press("Save urge");
  await app.see("storage is full");
  assert.equal(await app.field("Note (optional)").inputValue(), "kept");
  await app.press("Back");
  await app.press("Discard changes");
  await app.press(/Scrolling\s*History and goal/);
  await app.see("Nothing logged yet");
  await app.press("Back");
  await app.press("Log Scrolling");
  await saveUrge(app);
  assert.equal(await countHistory(app), 1);
});

test("many saves, across reloads and a new image, are all kept", async (open) => {
  const app = await withNote(open, "first");
  for (let count = 1; count <= 55; count++) {
    await saveUrge(app);
    if (count % 20 === 0) await app.page.reload();
    await app.press("Log Scrolling");
  }
  assert.ok((await storedInBrowser(app.page)).names.length < 20);
  await app.page.goto("/export");
  assert.equal(JSON.parse((await app.download()).text).events.length, 55);
});

test("an undone entry is dropped from what is stored, and stays gone", async (open) => {
  const app = await withNote(open, "first");
  await saveUrge(app);
  await app.press("Log Scrolling");
  await saveUrge(app);
  await app.press("Undo");
  await app.see("Urge removed.");
  assert.equal(await countHistory(app), 1);
  assert.deepEqual((await storedInBrowser(app.page)).names, ["image", "key"]);
});

test("a second tab says so, and opens once the first is closed", async (open) => {
  const first = await withNote(open, "from the first tab");
  const second = actionsOn(await first.page.context().newPage());
  await second.page.goto("/");
  await second.see("Tracker is open in another tab");
  await saveUrge(first);
  await first.page.close();
  await second.press("Retry");
  await second.press(/Scrolling\s*History and goal/);
  await second.see("from the first tab");
});

test("a lost key offers Retry and the wipe, and never a new database", async (open) => {
  const app = await withNote(open, "gone");
  await saveUrge(app);
  await app.page.evaluate(async () => {
    const request = indexedDB.open("tracker");
    await new Promise((resolve) => (request.onsuccess = resolve));
    const removal = request.result
      .transaction("vault", "readwrite")
      .objectStore("vault")
      .delete("key");
    await new Promise((resolve) => (removal.transaction.oncomplete = resolve));
  });
  await app.page.reload();
  await app.press("Retry");
  await app.see("It still did not open.");
  const { names } = await storedInBrowser(app.page);
  assert.deepEqual([names.includes("image"), names.includes("key")], [true, false]);
  await app.press("Wipe and start again");
  await app.type("Type DELETE to confirm", "DELETE");
  await app.press("Delete everything");
  await app.see("It stays on this device");
});

test("check 11: delete all leaves nothing stored and returns to First run", async (open) => {
  const app = await withNote(open, "gone");
  await saveUrge(app);
  await app.press("Settings");
  await app.press("Delete all data");
  await app.type("Type DELETE to confirm", "DELETE");
  await app.press("Delete everything");
  await app.see("It stays on this device");
  assert.deepEqual((await storedInBrowser(app.page)).names, []);
  await app.press("Skip");
  await app.see("Add your first behaviour");
});

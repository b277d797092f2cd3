// Files in Node with the interfaces that export and restore take.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

export const makeTempFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), "tracker-"));

export const removeFolder = (folder) => fs.rmSync(folder, { recursive: true, force: true });

export async function inTempFolder(task) {
  const folder = makeTempFolder();
  try {
    return await task(folder);
  } finally {
    removeFolder(folder);
  }
}

export function fileToWrite(filePath) {
  const descriptor = fs.openSync(filePath, "w+");
  return {
    append: (bytes) => fs.writeFileSync(descriptor, bytes),
    finish: () => fs.fstatSync(descriptor).size,
    read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
    },
    close: () => fs.closeSync(descriptor),
  };
}

export function fileToRead(filePath) {
  return { size: fs.statSync(filePath).size, bytes: async () => fs.readFileSync(filePath) };
}

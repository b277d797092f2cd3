// The part of expo-file-system that the app uses, with its refusals, over real files.
import fs from "node:fs";
import { createHash } from "node:crypto";
import path from "node:path";
import { device, onDevice } from "./device.js";

export const FileMode = { ReadWrite: "rw", ReadOnly: "r", WriteOnly: "w" };

class Entry {
  constructor(...parts) {
    this.path = path.join(...parts.map((part) => part.path ?? part.replace("file://", "")));
    this.uri = `file://${this.path}`;
    this.name = path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get parentDirectory() {
    return new Directory(path.dirname(this.path));
  }
  changing(verb) {
    device.beforeChange(`${verb} ${path.relative(device.root, this.path)}`);
  }
  delete() {
    this.changing("delete");
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  get md5() {
    return createHash("md5").update(fs.readFileSync(this.path)).digest("hex");
  }
  get lastModified() {
    return fs.statSync(this.path).mtimeMs;
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  create({ intermediates, overwrite } = {}) {
    this.changing("create");
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }
  write(bytes, { append } = {}) {
    this.changing("write");
    fs.writeFileSync(this.path, device.bytesToWrite(bytes, this.path), {
      flag: append ? "a" : "w",
    });
    // The file's time follows the test's clock.
    fs.utimesSync(this.path, Date.now() / 1000, Date.now() / 1000);
  }
  open(mode = FileMode.ReadWrite) {
    let isOpen = true;
    const handle = {
      offset: 0,
      close: () => (isOpen = false),
      writeBytes: (bytes) => {
        if (!isOpen || mode === FileMode.ReadOnly) throw new Error("Cannot write");
        this.write(bytes, { append: true });
      },
      readBytes: (length) => {
        if (!isOpen || mode === FileMode.WriteOnly) throw new Error("Cannot read");
        const bytes = fs.readFileSync(this.path).subarray(handle.offset, handle.offset + length);
        handle.offset += bytes.length;
        return new Uint8Array(bytes);
      },
    };
    return handle;
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!(await device.picksFolder)) throw new Error("The file picker was cancelled by the user");
    return new Directory(onDevice("Folder"));
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
  createFile(name) {
    const file = new File(this, name);
    file.create();
    return file;
  }
}

export const Paths = {
  get document() {
    return new Directory(onDevice("Documents"));
  },
  get cache() {
    return new Directory(onDevice("Caches"));
  },
  get availableDiskSpace() {
    return device.freeBytes;
  },
};

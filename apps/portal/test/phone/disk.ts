// Stands in for expo-file-system: a disk in memory.

const files = new Map<string, Uint8Array>();
const folders = new Set<string>();

export const disk = {
  files,
  namesIn: (folder: string) => [...files.keys()].filter(uri => uri.startsWith(folder)),
  read(uri: string) {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`No file at ${uri}`);
    return Buffer.from(bytes);
  },
  reset() {
    files.clear();
    folders.clear();
  },
};

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map(part => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class File extends Entry {
  type = '';
  get exists() {
    return files.has(this.uri);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get size() {
    return disk.read(this.uri).length;
  }
  write(bytes: Uint8Array) {
    if (!folders.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error('No such folder');
    files.set(this.uri, bytes);
  }
  async arrayBuffer() {
    return Uint8Array.from(disk.read(this.uri)).buffer;
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error('No such file');
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (folders.has(this.uri) && !idempotent) throw new Error('The folder exists');
    folders.add(this.uri);
  }
  delete() {
    for (const uri of disk.namesIn(`${this.uri}/`)) files.delete(uri);
    folders.delete(this.uri);
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};

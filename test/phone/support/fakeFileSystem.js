// Stands in for expo-file-system. Like the real one, it refuses to overwrite, or to write into a missing folder.
/** A file's address to its bytes. */
export const disk = new Map();

/** A link to the bytes that it serves. */
export const internet = new Map();

export const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };

export const PICKED_FOLDER = 'file:///picked';

const folders = new Set([Paths.document.uri, Paths.cache.uri, PICKED_FOLDER]);

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  static async downloadFileAsync(url, target) {
    if (!internet.has(url)) throw new Error('Unable to download a file: response has status 404');
    target.create();
    target.write(internet.get(url));
    return target;
  }

  get exists() {
    return disk.has(this.uri);
  }

  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    this.write('');
  }

  write(content) {
    if (!folders.has(this.uri.slice(0, -this.name.length - 1))) throw new Error(`${this.uri} has no folder`);
    disk.set(this.uri, Buffer.from(content));
  }

  bytesSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return Buffer.from(disk.get(this.uri));
  }

  bytes = async () => this.bytesSync();

  open = () => ({ readBytes: (length) => this.bytesSync().subarray(0, length), close() {} });

  copy(target) {
    const bytes = this.bytesSync();
    target.create();
    target.write(bytes);
  }

  move(target) {
    this.copy(target);
    this.delete();
    this.uri = target.uri;
  }

  delete() {
    if (!disk.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = async () => new Directory(PICKED_FOLDER);

  holds = (uri) => `${uri}/`.startsWith(`${this.uri}/`);

  get exists() {
    return folders.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    for (let uri = this.uri; !folders.has(uri); uri = uri.replace(/\/[^/]*$/, '')) folders.add(uri);
  }

  createFile(name) {
    const file = new File(this, name);
    file.create();
    return file;
  }

  list = () => [...disk.keys()].filter(this.holds).map((uri) => new File(uri));

  delete() {
    for (const entries of [disk, folders])
      [...entries.keys()].filter(this.holds).forEach((uri) => entries.delete(uri));
  }
}

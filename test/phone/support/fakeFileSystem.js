/** A file's address to its bytes. */
export const disk = new Map();

export const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };

export class Directory {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  contents = () => [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));

  get exists() {
    return this.contents().length > 0;
  }

  delete() {
    this.contents().forEach((uri) => disk.delete(uri));
  }
}

/** An in-memory expo-file-system. `contents` maps each URI to its text. */
export const contents = new Map();

export const Paths = { document: 'document', cache: 'cache', availableDiskSpace: 1e9 };
export const FileMode = { ReadOnly: 'r' };

class Entry {
  constructor(...segments) {
    this.uri = segments.join('/');
    this.name = this.uri.split('/').pop();
  }
  get parentDirectory() {
    return new Directory(...this.uri.split('/').slice(0, -1));
  }
  get exists() {
    return this.listUris().length > 0;
  }
  listUris() {
    return [...contents.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  delete() {
    this.listUris().forEach((uri) => contents.delete(uri));
  }
  async move(target) {
    const targetUri = target instanceof Directory ? `${target.uri}/${this.name}` : target.uri;
    for (const uri of this.listUris())
      contents.set(uri.replace(this.uri, targetUri), contents.get(uri));
    this.delete();
  }
}

export class Directory extends Entry {
  create() {}
  list() {
    const names = this.listUris().map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
    return [...new Set(names)]
      .map((name) => `${this.uri}/${name}`)
      .map((uri) => (contents.has(uri) ? new File(uri) : new Directory(uri)));
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  open() {
    const bytes = Buffer.from(contents.get(this.uri));
    return { readBytes: async (length) => bytes.subarray(0, length), close() {} };
  }
  async text() {
    return contents.get(this.uri);
  }
  async write(text) {
    contents.set(this.uri, text);
  }
}

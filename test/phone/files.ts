import {Platform} from 'react-native';

// The file system, its picker and the share sheet.

const CACHE = 'file:///app/cache';

const fresh = () => ({
  /** Bytes by address. */
  stored: new Map(),
  folders: new Set([CACHE]),
  /** The address of the file that the user will pick, or null to cancel. */
  toPick: null,
  /** What the share sheet was given. */
  shared: [],
  /** Closes the sheet while it is open. */
  closeSheet: null,
  full: false,
});

export const files = {
  ...fresh(),

  /** Puts a file among the user's documents, and has them pick it next. */
  choose(content) {
    files.toPick = 'content://documents/backup.json';
    files.stored.set(files.toPick, Buffer.from(content));
  },

  keptByApp: () => [...files.stored.keys()].filter((uri) => uri.startsWith('file:///app/')),

  reset: () => void Object.assign(files, fresh()),
};

class Path {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get exists() {
    return files.stored.has(this.uri) || files.folders.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error('Unable to delete: path does not exist');
    for (const paths of [files.stored, files.folders])
      for (const uri of paths.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) paths.delete(uri);
  }
}

class File extends Path {
  /** iOS copies the file into the app's temporary folder. Android lends the user's own. */
  static async pickFileAsync() {
    if (!files.toPick) return {result: null, canceled: true};
    const uri = Platform.OS === 'ios' ? 'file:///app/tmp/Inbox/backup.json' : files.toPick;
    files.stored.set(uri, files.stored.get(files.toPick));
    return {result: new File(uri), canceled: false};
  }

  get size() {
    return files.stored.get(this.uri).length;
  }

  create({intermediates, overwrite} = {}) {
    const folder = this.uri.replace(/\/[^/]*$/, '');
    if (!intermediates && !files.folders.has(folder)) throw new Error('No such directory');
    if (!overwrite && this.exists) throw new Error('The file already exists');
    files.folders.add(folder);
    files.stored.set(this.uri, Buffer.alloc(0));
  }

  write(text) {
    if (files.full) throw new Error('No space left on device');
    files.stored.set(this.uri, Buffer.from(text));
  }

  async bytes() {
    return new Uint8Array(files.stored.get(this.uri));
  }
}

export const expoFileSystem = {File, Directory: Path, Paths: {cache: new Path(CACHE)}};

export const expoSharing = {
  /** Resolves with nothing as the sheet closes, when the file has to be there still. */
  shareAsync: async (uri, {mimeType}) => {
    if (files.closeSheet) throw new Error('Another share request is being processed now');
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    await new Promise((resolve) => (files.closeSheet = resolve));
    files.closeSheet = null;
    files.shared.push({name: uri.split('/').pop(), mimeType, text: String(files.stored.get(uri))});
  },
};

export const share = {
  share: async ({message}) => {
    files.shared.push({text: message});
    return {action: 'sharedAction'};
  },
};

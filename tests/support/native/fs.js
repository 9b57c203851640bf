import { NativeModules } from 'react-native';

const CACHE = '/data/user/0/org.farmtrace.app/cache';

/** The phone's disk beneath the real react-native-fs. */
export const disk = {
  cache: CACHE,
  files: new Map(),
  folders: new Set(),
  bytesRead: 0,
  /** When set, writes are rejected with this message. */
  writeFailure: null,
  reset() {
    Object.assign(disk, {
      files: new Map(), folders: new Set(), bytesRead: 0, writeFailure: null,
    });
  },
};

const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));
const missing = (path) => Object.assign(new Error(`ENOENT: no such file or directory, open '${path}'`), { code: 'ENOENT' });

const contentOf = (path) => {
  if (!disk.files.has(path)) throw missing(path);
  return disk.files.get(path);
};

const write = (path, ...pieces) => {
  if (!disk.folders.has(parentOf(path))) throw missing(path);
  if (disk.writeFailure) throw new Error(disk.writeFailure);
  disk.files.set(path, Buffer.concat(pieces));
};

NativeModules.RNFSManager = {
  RNFSCachesDirectoryPath: CACHE,
  addListener: () => {},
  removeListeners: () => {},
  mkdir: async (path) => {
    for (let folder = path; folder; folder = parentOf(folder)) disk.folders.add(folder);
  },
  readDir: async (folder) => [...disk.folders, ...disk.files.keys()]
    .filter((path) => parentOf(path) === folder)
    .map((path) => ({ path, name: path.slice(folder.length + 1) })),
  stat: async (path) => ({ size: contentOf(path).length }),
  readFile: async (path) => {
    disk.bytesRead += contentOf(path).length;
    return contentOf(path).toString('base64');
  },
  writeFile: async (path, base64) => write(path, Buffer.from(base64, 'base64')),
  appendFile: async (path, base64) => write(path, contentOf(path), Buffer.from(base64, 'base64')),
  unlink: async (target) => {
    if (!disk.folders.has(target) && !disk.files.has(target)) throw missing(target);
    [disk.folders, disk.files].forEach((entries) => [...entries.keys()]
      .filter((path) => `${path}/`.startsWith(`${target}/`))
      .forEach((path) => entries.delete(path)));
  },
};

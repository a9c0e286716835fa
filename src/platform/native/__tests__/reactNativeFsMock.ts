/** Behaves as react-native-fs does on iOS, the stricter platform. */
export const disk = {
  base64ByPath: new Map<string, string>(),
  directories: new Set<string>(),
  freeSpace: 0,
};

export function resetDisk() {
  disk.base64ByPath.clear();
  disk.directories = new Set(['/documents', '/cache']);
  disk.freeSpace = 1e9;
}

function getParent(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

async function writeFile(path, base64) {
  if (disk.freeSpace === 0 || !disk.directories.has(getParent(path))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  disk.base64ByPath.set(path, base64);
}

async function moveFile(sourcePath, destinationPath) {
  if (disk.base64ByPath.has(destinationPath)) {
    throw new Error('An item with the same name already exists');
  }
  await writeFile(destinationPath, disk.base64ByPath.get(sourcePath));
  disk.base64ByPath.delete(sourcePath);
}

async function unlink(path) {
  if (!disk.base64ByPath.delete(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
}

export const reactNativeFsMock = {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  exists: async path =>
    disk.base64ByPath.has(path) || disk.directories.has(path),
  getFSInfo: async () => ({ freeSpace: disk.freeSpace }),
  mkdir: async path => disk.directories.add(path),
  moveFile,
  readDir: async directory =>
    [...disk.base64ByPath.keys(), ...disk.directories]
      .filter(path => getParent(path) === directory)
      .map(path => ({
        name: path.slice(directory.length + 1),
        isFile: () => disk.base64ByPath.has(path),
      })),
  readFile: async path => disk.base64ByPath.get(path),
  readFileRes: jest.fn(async () => 'AQID'),
  stat: async () => ({ size: 3 }),
  unlink,
  writeFile,
};

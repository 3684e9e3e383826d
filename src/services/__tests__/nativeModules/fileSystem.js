import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const getType = filePath =>
  fs.statSync(filePath).isDirectory() ? 'directory' : 'file';

/** The native module of @dr.pogodin/react-native-fs, on a temporary directory. */
export const createFileSystemModule = platform => {
  const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'doorstep-phone-'));
  const documentDirectory = path.join(rootDirectory, 'Documents');
  const cacheDirectory = path.join(rootDirectory, 'Caches');
  [documentDirectory, cacheDirectory].forEach(name => fs.mkdirSync(name));

  const module = {
    getConstants: () => ({
      CachesDirectoryPath: cacheDirectory,
      DocumentDirectoryPath: documentDirectory,
      FileTypeDirectory: 'directory',
      FileTypeRegular: 'file',
    }),
    appendFile: async (filePath, base64) =>
      fs.appendFileSync(filePath, base64, 'base64'),
    exists: async filePath => fs.existsSync(filePath),
    getFSInfo: jest.fn(async () => ({freeSpace: 5_000_000_000})),
    hash: async (filePath, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
    mkdir: async directory => fs.mkdirSync(directory, {recursive: true}),
    moveFile: async (source, target) => {
      if (platform === 'ios' && fs.existsSync(target)) {
        throw new Error('An item with the same name already exists.');
      }
      fs.renameSync(source, target);
    },
    read: async (filePath, length, position) => {
      const bytes = fs.readFileSync(filePath);
      if (platform === 'android' && bytes.length === 0) {
        throw new Error('Base64.encodeToString: length=-1');
      }
      return bytes.subarray(position, position + length).toString('base64');
    },
    readDir: async directory =>
      fs.readdirSync(directory).map(name => ({
        name,
        path: `${platform === 'ios' ? '/private' : ''}${directory}/${name}`,
        type: getType(path.join(directory, name)),
      })),
    stat: async filePath => ({
      size: fs.statSync(filePath).size,
      type: getType(filePath),
    }),
    unlink: async filePath => fs.rmSync(filePath, {recursive: true}),
    write: async (filePath, base64, position) => {
      const descriptor = fs.openSync(filePath, 'r+');
      fs.writeSync(descriptor, base64, position, 'base64');
      fs.closeSync(descriptor);
    },
  };

  const writeFile = (filePath, content) => {
    fs.mkdirSync(path.dirname(filePath), {recursive: true});
    fs.writeFileSync(filePath, content);
    return `file://${encodeURI(filePath)}`;
  };

  return {
    module,
    documentDirectory,
    cacheDirectory,
    /** Both return the new file's URI. */
    writeDocument: (name, content) =>
      writeFile(path.join(documentDirectory, name), content),
    writeTemporaryFile: (name, content) =>
      writeFile(path.join(cacheDirectory, name), content),
    readDocument: name =>
      fs.readFileSync(path.join(documentDirectory, name), 'utf8'),
    listDocuments: () => fs.readdirSync(documentDirectory),
    listTemporaryFiles: () => fs.readdirSync(cacheDirectory),
    removeAll: () => fs.rmSync(rootDirectory, {recursive: true}),
  };
};

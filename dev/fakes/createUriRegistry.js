/** Maps URIs to temporary files and to paths. Like a phone's URIs, they do not survive a relaunch. */
export const createUriRegistry = ({fileSystem, host}) => {
  const temporaryFiles = new Map();
  const pathsByUri = new Map();
  const urisByVersion = new Map();

  return {
    createTemporaryFile: (bytes, name) => {
      const uri = host.createUri(bytes, name);
      temporaryFiles.set(uri, bytes);
      return uri;
    },

    removeTemporaryFile: uri => {
      if (temporaryFiles.delete(uri)) {
        host.releaseUri(uri);
      }
    },

    listTemporaryFiles: () => [...temporaryFiles.keys()],

    getUri: path => {
      // A browser's URI is a snapshot, so a file that has changed needs a new one.
      const sizeBytes = fileSystem.getSize(path);
      const version = `${path}:${sizeBytes}`;
      if (!urisByVersion.has(version)) {
        const bytes =
          sizeBytes === null ? new Uint8Array() : fileSystem.read(path);
        const uri = host.createUri(bytes, path);
        urisByVersion.set(version, uri);
        pathsByUri.set(uri, path);
      }
      return urisByVersion.get(version);
    },

    read: uri => {
      if (pathsByUri.has(uri)) {
        return fileSystem.read(pathsByUri.get(uri));
      }
      if (!temporaryFiles.has(uri)) {
        throw new Error(`ENOENT: no file at uri "${uri}"`);
      }
      return temporaryFiles.get(uri);
    },
  };
};

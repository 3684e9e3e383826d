const calculateSha256 = async bytes => {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(
    '',
  );
};

export const createFakeFiles = ({fileSystem, uris, state}) => ({
  getUri: async path => uris.getUri(path),
  moveIn: async (sourceUri, path) => {
    await fileSystem.save(path, uris.read(sourceUri));
    uris.removeTemporaryFile(sourceUri);
  },
  discard: async uri => uris.removeTemporaryFile(uri),
  getSize: async path => fileSystem.getSize(path),
  calculateSha256: async path => calculateSha256(fileSystem.read(path)),
  readHeader: async (uri, byteCount) => uris.read(uri).slice(0, byteCount),
  appendBytes: fileSystem.append,
  writeBytes: fileSystem.overwrite,
  list: async directoryPath => fileSystem.list(directoryPath),
  remove: fileSystem.remove,
  getFreeBytes: async () => state.get().freeBytes,
});

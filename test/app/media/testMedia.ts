import {Refusal} from '../../../domain/refusal';

/** A media platform on in-memory files. `bytesByUri` also holds the files that a test "picks". */
export function createTestMedia() {
  const bytesByUri = new Map();
  const toUri = name => `file:///drafts/${name}`;
  let fileCount = 0;
  const files = {
    async importFile(uri) {
      fileCount += 1;
      const name = `file-${fileCount}`;
      bytesByUri.set(toUri(name), bytesByUri.get(uri));
      return {name, byteCount: bytesByUri.get(uri).length};
    },
    async getUri({name}) {
      if (!bytesByUri.has(toUri(name))) {
        throw new Refusal('draftFileMissing');
      }
      return toUri(name);
    },
    readBytes: async ({name}, position, length) =>
      bytesByUri.get(toUri(name)).subarray(position, position + length),
    listNames: async () =>
      [...bytesByUri.keys()]
        .filter(uri => uri.startsWith(toUri('')))
        .map(uri => uri.replace(toUri(''), '')),
    removeFile: async name => bytesByUri.delete(toUri(name)),
  };
  return {
    bytesByUri,
    files,
    store: {upload: jest.fn(), remove: jest.fn()},
    picker: {pickFromLibrary: jest.fn(), pickDocument: jest.fn()},
    camera: {requestPermission: jest.fn(), Viewfinder: () => null},
    resizePhoto: jest.fn(),
    openPermissionSettings: jest.fn().mockResolvedValue(undefined),
  };
}

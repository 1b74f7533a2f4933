import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Refusal} from '../../../../domain/refusal';
import type {DraftFiles} from '../../media';

const DRAFT_DIRECTORY = `${DocumentDirectoryPath}/drafts`;

function getPath(name: string): string {
  return `${DRAFT_DIRECTORY}/${name}`;
}

/** Keeps the extension, without which AVPlayer does not open a clip. */
function createName(sourcePath: string): string {
  const extension = /\.\w{1,5}$/.exec(sourcePath)?.[0].toLowerCase() ?? '';
  return `${Date.now()}-${Math.random().toString(36).slice(2)}${extension}`;
}

/** Uses `includes`, because iOS reports the same directory with and without a "/private" prefix. */
function isTemporaryFile(path: string): boolean {
  return [CachesDirectoryPath, TemporaryDirectoryPath].some(
    directory =>
      path.startsWith('/') &&
      path.includes(directory.replace(/^\/private/, '')),
  );
}

export const draftFiles: DraftFiles = {
  async importFile(uri) {
    // react-native-fs takes content:// URIs as they are, but does not decode file URLs.
    const sourcePath = uri.startsWith('file://')
      ? decodeURIComponent(uri.slice('file://'.length))
      : uri;
    const name = createName(sourcePath);
    await mkdir(DRAFT_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    const transferFile = isTemporaryFile(sourcePath) ? moveFile : copyFile;
    await transferFile(sourcePath, getPath(name));
    // `stat` fails on content:// URIs, so the copy is measured.
    return {name, byteCount: (await stat(getPath(name))).size};
  },

  async getUri({name}) {
    if (!(await exists(getPath(name)))) {
      throw new Refusal('draftFileMissing');
    }
    return `file://${encodeURI(getPath(name))}`;
  },

  async readBytes({name, byteCount}, position, length) {
    // Android fails at the end of a file, and iOS reads the whole file for a length of 0.
    const availableLength = Math.min(length, byteCount - position);
    // The library's "ascii" is Latin-1, which maps each byte to one character.
    const text =
      availableLength > 0
        ? await read(getPath(name), availableLength, position, 'ascii')
        : '';
    return Uint8Array.from(text.split(''), character =>
      character.charCodeAt(0),
    );
  },

  listNames: async () =>
    (await exists(DRAFT_DIRECTORY)) ? readdir(DRAFT_DIRECTORY) : [],

  async removeFile(name) {
    if (await exists(getPath(name))) {
      await unlink(getPath(name));
    }
  },
};

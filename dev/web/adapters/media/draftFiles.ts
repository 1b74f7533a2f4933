import {Refusal} from '../../../../domain/refusal';
import type {DraftFiles, LocalFile} from '../../../../src/platform/media';

const objectUrlByName = new Map<string, string>();

/** Cache Storage keeps the files through a reload, as Documents does on a phone. */
function openCache(): Promise<Cache> {
  return caches.open('drafts');
}

export async function readBlob({name}: LocalFile): Promise<Blob> {
  const response = await (await openCache()).match(`/${name}`);
  if (!response) {
    throw new Refusal('draftFileMissing');
  }
  return response.blob();
}

export const draftFiles: DraftFiles = {
  async importFile(uri) {
    const blob = await (await fetch(uri)).blob();
    const name = crypto.randomUUID();
    await (await openCache()).put(`/${name}`, new Response(blob));
    return {name, byteCount: blob.size};
  },

  async getUri(file) {
    const objectUrl =
      objectUrlByName.get(file.name) ??
      URL.createObjectURL(await readBlob(file));
    objectUrlByName.set(file.name, objectUrl);
    return objectUrl;
  },

  async readBytes(file, position, length) {
    const blob = await readBlob(file);
    return new Uint8Array(
      await blob.slice(position, position + length).arrayBuffer(),
    );
  },

  async listNames() {
    const requests = await (await openCache()).keys();
    return requests.map(({url}) => new URL(url).pathname.slice(1));
  },

  async removeFile(name) {
    objectUrlByName.delete(name);
    await (await openCache()).delete(`/${name}`);
  },
};

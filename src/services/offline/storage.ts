import type {AsyncStorage} from '@react-native-async-storage/async-storage';

/** Every key that holds one user's data starts with this prefix. */
export function getUserKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}

async function listKeys(
  storage: AsyncStorage,
  prefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** Returns the `[key, value]` pairs whose key starts with `prefix`. */
export async function readByPrefix(
  storage: AsyncStorage,
  prefix: string,
): Promise<[string, string][]> {
  const values = await storage.getMany(await listKeys(storage, prefix));
  return Object.entries(values).filter(
    (entry): entry is [string, string] => entry[1] !== null,
  );
}

export async function removeByPrefix(
  storage: AsyncStorage,
  prefix: string,
): Promise<void> {
  await storage.removeMany(await listKeys(storage, prefix));
}

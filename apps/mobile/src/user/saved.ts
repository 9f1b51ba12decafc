import type { KeyValueStore } from '../device/key-value/types';

/** A copy of something that the server holds, so one that cannot be read is simply absent. */
export async function readSaved<T>(store: KeyValueStore, key: string): Promise<T | null> {
  try {
    return JSON.parse((await store.get(key)) ?? 'null') as T | null;
  } catch {
    return null;
  }
}

/** If the disk is full, the older copy goes: it could show what has since been deleted. */
export async function save(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  await store
    .set(key, JSON.stringify(value))
    .catch(() => store.remove(key))
    .catch(() => undefined);
}

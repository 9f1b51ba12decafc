import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

/** State that survives a reload and is the same in every tab. */
export function createSaved<State>(name: string, initial: State): UseBoundStore<StoreApi<State>> {
  const key = `aside/${name}`;
  const useSaved = create<State>()(persist(() => initial, { name: key }));
  window.addEventListener('storage', event => {
    if (event.key === key) void useSaved.persist.rehydrate();
  });
  return useSaved;
}

import type { KeyValueStore } from '../device/key-value/types';
import { readSaved, save } from '../user/saved';
import { blankDraft, type Draft } from './draft';
import type { AskState } from './state';

const KEY = 'ask';

/** The answer itself is fetched again: it may have been deleted, and its image's address expires. */
export interface SavedAsk {
  draft: Draft;
  pendingId: string | null;
  answerId: string | null;
  isStaged: boolean;
}

interface AskFile {
  write(state: AskState): void;
  /** What an earlier opening or the other process left, unless it is what this one knows. */
  readNews(): Promise<SavedAsk | null>;
}

/**
 * Drops the saved question if its request has been deleted: the one with `id`, or with none, all.
 * Gives what was dropped, whose photo is the caller's to discard.
 */
export async function forgetAsked(store: KeyValueStore, id?: string): Promise<Draft | null> {
  const saved = await readSaved<SavedAsk>(store, KEY);
  if (!saved) return null;
  // A pending id alone may be that of a question which never left the phone.
  const isDeleted = id ? id === (saved.pendingId ?? saved.answerId) : saved.answerId !== null;
  if (!isDeleted) return null;
  const draft = blankDraft(saved.draft.model);
  const blank: SavedAsk = { draft, pendingId: null, answerId: null, isStaged: false };
  await save(store, KEY, blank);
  return saved.draft;
}

export function createAskFile(store: KeyValueStore): AskFile {
  let known = '';
  let writing = Promise.resolve();

  return {
    write({ draft, pendingId, answer, isStaged }) {
      const saved: SavedAsk = { draft, pendingId, answerId: answer?.id ?? null, isStaged };
      const text = JSON.stringify(saved);
      if (text === known) return;
      known = text;
      writing = writing.then(() => (text === known ? save(store, KEY, saved) : undefined));
    },

    async readNews() {
      const before = known;
      await writing;
      const saved = await readSaved<SavedAsk>(store, KEY);
      const isNews = known === before && JSON.stringify(saved) !== known;
      return isNews ? saved : null;
    },
  };
}

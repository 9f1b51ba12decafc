import type { AskRequest, HistoryPage } from '@aside/contract';

export interface HistoryState {
  items: AskRequest[];
  nextCursor: string | null;
  /** Where the items came from. Null until there are any to show. */
  source: 'cache' | 'server' | null;
  /** Why the newest page could not be loaded. */
  error: string | null;
  older: 'idle' | 'loading' | 'failed';
  /** Hidden from the tap on, and kept, as a page that was already on its way may still hold them. */
  deletedIds: string[];
}

export type HistoryEvent =
  | { type: 'reset' | 'cleared' | 'olderAsked' | 'olderFailed' }
  | { type: 'cacheRead'; items: AskRequest[] }
  | { type: 'newestLoaded'; page: HistoryPage }
  | { type: 'newestFailed'; error: string }
  | { type: 'olderLoaded'; cursor: string; page: HistoryPage }
  | { type: 'itemLoaded'; item: AskRequest }
  | { type: 'deleteStarted' | 'deleteFailed'; id: string };

export const NO_HISTORY: HistoryState = {
  items: [],
  nextCursor: null,
  source: null,
  error: null,
  older: 'idle',
  deletedIds: [],
};

export function visibleItems({ items, deletedIds }: HistoryState): AskRequest[] {
  return items.filter(item => !deletedIds.includes(item.id));
}

/** Older pages that join on to the new one are kept, so that a refresh does not move the reader. */
function withNewest(state: HistoryState, page: HistoryPage): HistoryPage {
  const joint = state.items.findIndex(item => item.id === page.items.at(-1)?.id);
  if (state.source !== 'server' || page.nextCursor === null || joint < 0) return page;
  return { items: [...page.items, ...state.items.slice(joint + 1)], nextCursor: state.nextCursor };
}

export function reduceHistory(state: HistoryState, event: HistoryEvent): HistoryState {
  switch (event.type) {
    case 'reset':
      return NO_HISTORY;
    case 'cleared':
      return { ...NO_HISTORY, source: 'server' };
    case 'cacheRead':
      return state.source === null ? { ...state, items: event.items, source: 'cache' } : state;
    case 'newestLoaded': {
      const older = state.older === 'failed' ? 'idle' : state.older;
      return { ...state, ...withNewest(state, event.page), source: 'server', error: null, older };
    }
    case 'newestFailed':
      return { ...state, error: event.error };
    case 'olderAsked':
      return { ...state, older: 'loading' };
    case 'olderFailed':
      return { ...state, older: 'failed' };
    case 'olderLoaded': {
      if (event.cursor !== state.nextCursor) return { ...state, older: 'idle' };
      const { items, nextCursor } = event.page;
      return { ...state, items: [...state.items, ...items], nextCursor, older: 'idle' };
    }
    case 'itemLoaded': {
      const items = state.items.map(item => (item.id === event.item.id ? event.item : item));
      return { ...state, items };
    }
    case 'deleteStarted':
      return { ...state, deletedIds: [...state.deletedIds, event.id] };
    case 'deleteFailed':
      return { ...state, deletedIds: state.deletedIds.filter(id => id !== event.id) };
  }
}

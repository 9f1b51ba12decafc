import type { ModelInfo } from '@aside/contract';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { hasEnded } from '../api/client';
import type { KeyValueStore } from '../device/key-value/types';
import { blankDraft, isReady, modelOf } from './draft';
import { createRunner, type RunnerOptions } from './runner';
import { createAskFile, type SavedAsk } from './saved-ask';
import { composing, reduce, type AskEvent, type AskState } from './state';

export interface AskOptions extends RunnerOptions {
  store: KeyValueStore;
  models(): ModelInfo[];
  hasConsent(): boolean;
  discardPhoto(uri: string): Promise<void>;
}

interface AskStore extends AskState {
  /** False until what was saved has been read. */
  isOpen: boolean;
  /** For each opening, return and reconnection. Resolves once what was saved is showing. */
  open(): Promise<void>;
  dispatch(event: AskEvent): void;
  /** Ask, Retry and Regenerate alike. */
  submit(): void;
  cancel(): void;
}

export function createAskStore(options: AskOptions): UseBoundStore<StoreApi<AskStore>> {
  const file = createAskFile(options.store);

  return create<AskStore>((set, get) => {
    const runner = createRunner(options, dispatch);
    const model = (): ReturnType<typeof modelOf> => modelOf(get().draft, options.models());

    function dispatch(event: AskEvent): void {
      const before = get();
      const after = reduce(before, event);
      if (after === before) return;
      if (before.job && !after.job) runner.leave();
      set(after);
      if (before.isOpen) file.write(after);

      const uri = before.draft.photo?.uri;
      // A copy that cannot be removed is only a stray file in a cache.
      if (uri && uri !== after.draft.photo?.uri) options.discardPhoto(uri).catch(() => undefined);
    }

    function restore({ draft, pendingId, answerId, isStaged }: SavedAsk): void {
      dispatch({ type: 'restored', draft });
      // The host ends the process soon after staging, often before it can say that the card left.
      if (isStaged) dispatch({ type: 'cleared' });
      else if (pendingId) runner.reopen(pendingId, model().id, { type: 'cancelled' });
      else if (answerId) runner.reopen(answerId, model().id, { type: 'cleared' });
    }

    async function catchUp(): Promise<void> {
      const { job, pendingId, answer } = get();
      const id = pendingId ?? answer?.id;
      if (job || !id) return;
      const request = await runner.find(id);
      if (!request || hasEnded(request)) dispatch({ type: 'learned', id, request });
      else if (!get().job && get().pendingId === id) {
        runner.reopen(id, request.model, { type: 'cancelled' });
      }
    }

    return {
      ...composing(blankDraft(null)),
      isOpen: false,
      dispatch,

      async open() {
        const saved = await file.readNews();
        if (saved) restore(saved);
        // If the server cannot be reached, the next opening or reconnection asks again.
        else catchUp().catch(() => undefined);
        set({ isOpen: true });
        file.write(get());
      },

      submit() {
        const { draft, job, pendingId } = get();
        if (job || !isReady(draft, model())) return;
        if (options.hasConsent()) runner.submit(draft, model().id, pendingId);
        else dispatch({ type: 'consentAsked' });
      },

      cancel() {
        const { job, pendingId: id } = get();
        if (!job || !id) return;
        dispatch({ type: 'cancelled' });
        runner.cancel(id).then(
          request => dispatch({ type: 'learned', id, request }),
          // The id stays pending, so a reconnection finds out what became of it.
          () => undefined
        );
      },
    };
  });
}

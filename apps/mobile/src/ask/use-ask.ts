import { v4 as uuid } from 'uuid';
import { api } from '../api';
import type { FollowUp } from '../cards';
import { hasConsent } from '../consent/consent';
import { environment } from '../device/environment';
import { sharedStore } from '../device/key-value';
import { photos } from '../device/photos';
import { locationForSubmit, switchOff } from '../location';
import { uploadPhoto } from '../photos';
import { useIsAtLimit } from '../pro';
import { onUserCleared, useConnection, useModels } from '../user';
import { createAskStore } from './ask-store';
import { blankDraft, isReady, modelOf, type Draft, type ShownModel } from './draft';
import type { AskEvent } from './state';

export const useAsk = createAskStore({
  api,
  store: sharedStore,
  newId: uuid,
  timezone: () => environment.timezone(),
  models: () => useModels.getState().models,
  hasConsent,
  uploadPhoto,
  discardPhoto: uri => photos.discard(uri),
  locate: locationForSubmit,
});

export const { dispatch, open, submit, cancel } = useAsk.getState();

onUserCleared(() => dispatch({ type: 'restored', draft: blankDraft(null) }));

export function edit(change: Partial<Draft>): void {
  dispatch({ type: 'edited', change });
}

/** For what comes from outside, which may be here before the saved draft that it applies to. */
export function deliver(event: AskEvent): void {
  if (useAsk.getState().isOpen) dispatch(event);
  else void open().then(() => dispatch(event));
}

export function startFollowUp(followUp: FollowUp): void {
  switchOff();
  deliver({ type: 'followedUp', followUp });
}

export function useModel(): ShownModel {
  return modelOf(
    useAsk(state => state.draft),
    useModels(state => state.models)
  );
}

export function useCanSubmit(): boolean {
  const draft = useAsk(state => state.draft);
  const model = useModel();
  const isOnline = useConnection(state => state.online);
  return !useIsAtLimit() && isOnline && isReady(draft, model);
}

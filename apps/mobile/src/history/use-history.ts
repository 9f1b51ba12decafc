import { SECOND_MS } from '@aside/contract';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { api, hasEnded, messageOf } from '../api';
import { forgetAsked } from '../ask/saved-ask';
import { environment } from '../device/environment';
import { cacheStore, sharedStore } from '../device/key-value';
import { photos } from '../device/photos';
import { showNotice } from '../ui';
import { onReconnect, onUserCleared, useConnection, useUser } from '../user';
import { visibleItems } from './history-state';
import { createHistory } from './history-store';

const RUNNING_POLL_MS = 2 * SECOND_MS;

export const useHistory = createHistory(api, cacheStore);

export function refreshHistory(): void {
  void useHistory.getState().refresh();
}

/** expo-image cannot drop one picture, and a deleted one must not stay on the phone. */
function dropCachedImages(): void {
  void Image.clearDiskCache();
}

/** The ask flow keeps its last question and photo for Regenerate. */
async function dropLastQuestion(id?: string): Promise<void> {
  const photo = (await forgetAsked(sharedStore, id))?.photo;
  if (photo) await photos.discard(photo.uri).catch(() => undefined);
}

export async function deleteFromHistory(id: string): Promise<void> {
  const { state, remove } = useHistory.getState();
  const hasImage = state.items.some(item => item.id === id && item.response?.imageUrl);
  try {
    await remove(id);
    if (hasImage) dropCachedImages();
    await dropLastQuestion(id);
  } catch (error) {
    showNotice(`Not deleted. ${messageOf(error)}`, 'error');
  }
}

export async function clearHistory(): Promise<void> {
  await useHistory.getState().clear();
  dropCachedImages();
  await dropLastQuestion();
}

/** Keeps History that of the present user, and current. The app's root calls it once. */
export function useHistorySync(): void {
  const userId = useUser(user => user.userId);
  const online = useConnection(connection => connection.online);
  const isAnyRunning = useHistory(({ state }) => !visibleItems(state).every(hasEnded));

  useEffect(() => void useHistory.getState().open(userId), [userId]);
  useEffect(() => environment.onForeground(refreshHistory), []);
  useEffect(() => onUserCleared(dropCachedImages), []);
  useEffect(() => onReconnect(refreshHistory), []);

  useEffect(() => {
    if (!isAnyRunning || !online) return undefined;
    const timer = setInterval(refreshHistory, RUNNING_POLL_MS);
    return () => clearInterval(timer);
  }, [isAnyRunning, online]);
}

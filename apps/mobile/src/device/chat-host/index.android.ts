import { ToastAndroid } from 'react-native';
import Compose from '../../specs/NativeComposeAndroid';
import { shrinkPhoto } from '../photos/shrink';
import { createFullScreenHost } from './full-screen-host';
import type { HostEvent, Outgoing } from './types';

/** Not every chat draws a link's preview, so its words go along. A line break could send it. */
function messageOf({ card }: Outgoing): string {
  return `${card.preview} ${card.url}`;
}

async function passOnHandover(emit: (event: HostEvent) => void): Promise<void> {
  const { text, imageUri } = await Compose.takeHandover();
  if (text) emit({ type: 'prefilled', text });
  if (!imageUri) return;
  try {
    emit({ type: 'prefilled', photo: await shrinkPhoto(imageUri) });
  } catch {
    ToastAndroid.show('That photo could not be read.', ToastAndroid.LONG);
  }
}

// Neither host reports the keyboard: both activities shrink to make room for it.
export const chatHost = createFullScreenHost({
  async hand(outgoing, imageUri) {
    await Compose.deliver(messageOf(outgoing), imageUri);
    return true;
  },
  watch(emit) {
    void passOnHandover(emit);
  },
});

export const shareHost = createFullScreenHost({
  async hand(outgoing, imageUri) {
    await Compose.share(messageOf(outgoing), imageUri);
    return true;
  },
});

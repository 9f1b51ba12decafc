import { BackHandler, ToastAndroid } from 'react-native';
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

/**
 * Both activities share one list of Back handlers, newest first, so the app's navigator would take
 * a press that was meant for Compose. Each root adds this, and a sheet opened later still precedes it.
 */
function keepBackInCompose(): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    if (!Compose.isInFront()) return false;
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

// Neither host reports the keyboard: both activities shrink to make room for it.
export const chatHost = createFullScreenHost({
  async hand(outgoing, imageUri) {
    await Compose.deliver(messageOf(outgoing), imageUri);
    return true;
  },
  watch(emit) {
    void passOnHandover(emit);
    return keepBackInCompose();
  },
});

export const shareHost = createFullScreenHost({
  async hand(outgoing, imageUri) {
    await Compose.share(messageOf(outgoing), imageUri);
    return true;
  },
  watch: keepBackInCompose,
});

import { Keyboard, Share } from 'react-native';
import { createFullScreenHost } from './full-screen-host';
import { createMessagesHost } from './messages-host';

export const chatHost = createMessagesHost();

export const shareHost = createFullScreenHost({
  async hand({ card }, imageUri) {
    const { action } = await Share.share({ url: imageUri ?? card.url });
    return action === Share.sharedAction;
  },
  watch(emit) {
    const report = (inset: number): void => emit({ type: 'keyboard', inset });
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event => report(event.endCoordinates.height)),
      Keyboard.addListener('keyboardWillHide', () => report(0)),
    ];
    report(Keyboard.metrics()?.height ?? 0);
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
});

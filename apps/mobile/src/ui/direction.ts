import type { Direction } from '@aside/contract/markdown';
import { I18nManager, type TextStyle, type ViewStyle } from 'react-native';

/** React Native already mirrors left and right on a right-to-left phone. */
function isAgainstLayout(direction: Direction): boolean {
  return (direction === 'rtl') !== I18nManager.getConstants().isRTL;
}

/** Lays words out the way that they run, whatever the phone's language. */
export function textRunning(direction: Direction): TextStyle {
  return { writingDirection: direction, textAlign: isAgainstLayout(direction) ? 'right' : 'left' };
}

export function rowRunning(direction: Direction): ViewStyle {
  return { flexDirection: isAgainstLayout(direction) ? 'row-reverse' : 'row' };
}

import { PixelRatio } from 'react-native';
import { captureThroughFile } from './through-file';
import type { Capture } from './types';

/** On iOS view-shot takes points, and multiplies them by the screen's scale. */
export const capture: Capture = (view, { width, height }) =>
  captureThroughFile(view, { width: width / PixelRatio.get(), height: height / PixelRatio.get() });

import { Linking } from 'react-native';
import Compose from '../../specs/NativeComposeAndroid';
import type { KeyboardSetup } from './types';

export const keyboardSetup: KeyboardSetup = {
  isEnabled: () => Compose.isKeyboardEnabled(),
  openSettings: () => Linking.sendIntent('android.settings.INPUT_METHOD_SETTINGS'),
};

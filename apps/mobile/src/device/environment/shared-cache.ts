import { Directory } from 'expo-file-system';
import Device from '../../specs/NativeDeviceIOS';

/**
 * A cache that the app and the extension both see. `Paths.appleSharedContainers` stays empty,
 * because Expo reads the entitlements before Xcode has filled in the bundle id.
 */
export function sharedCache(): Directory {
  return new Directory(Device.sharedFolder(), 'Library', 'Caches');
}

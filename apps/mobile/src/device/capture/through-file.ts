import { File } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { JPEG, type Capture } from './types';

export const captureThroughFile: Capture = async (view, size) => {
  const location = await captureRef(view, { ...JPEG, ...size, result: 'tmpfile' });
  try {
    // iOS gives a path, and Android a uri.
    return await new File(location.replace(/^\//, 'file:///')).arrayBuffer();
  } finally {
    releaseCapture(location);
  }
};

import Clipboard from '@react-native-clipboard/clipboard';

/** The library can put only text on Android's clipboard. */
export async function copyImage(url: string): Promise<string> {
  Clipboard.setString(url);
  return 'Link to the image copied';
}

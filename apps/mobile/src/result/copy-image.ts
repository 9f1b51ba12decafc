import Clipboard from '@react-native-clipboard/clipboard';

function toBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

/** Gives the words that say what was copied. */
export async function copyImage(url: string): Promise<string> {
  const reply = await fetch(url);
  if (!reply.ok) throw new Error(`The image answered ${reply.status}`);
  Clipboard.setImage(await toBase64(await reply.blob()));
  return 'Image copied';
}

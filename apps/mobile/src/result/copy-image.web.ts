async function toPng(url: string): Promise<Blob> {
  const bitmap = await createImageBitmap(await (await fetch(url)).blob());
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.convertToBlob();
}

/** A browser's clipboard takes only PNG, and Safari wants the write to start within the click. */
export async function copyImage(url: string): Promise<string> {
  await navigator.clipboard.write([new ClipboardItem({ 'image/png': toPng(url) })]);
  return 'Image copied';
}

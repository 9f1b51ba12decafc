import type { AskResponse } from '@aside/contract';

const WIDTH = 1200;
/** WhatsApp shows nothing wider than 4:1. */
const MIN_HEIGHT = WIDTH / 4;
const MAX_HEIGHT = WIDTH * 1.5;
const MAX_BYTES = 300_000;
/** The last fits even pure noise. */
const QUALITIES = [82, 68, 45, 20, 5];

export const TEXT_PICTURE_SIZE = { width: WIDTH, height: 630 };

type Shape = Pick<AskResponse, 'imageWidth' | 'imageHeight'>;

export function thumbnailSize({ imageWidth, imageHeight }: Shape): typeof TEXT_PICTURE_SIZE {
  if (!imageWidth || !imageHeight) return TEXT_PICTURE_SIZE;
  const height = Math.round((WIDTH * imageHeight) / imageWidth);
  return { width: WIDTH, height: Math.min(Math.max(height, MIN_HEIGHT), MAX_HEIGHT) };
}

/** An image as link previews want it. An odd shape is padded, as a crop would cut the caption. */
export async function imageThumbnail(image: Buffer, shape: Shape): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const fitted = sharp(image).resize({ ...thumbnailSize(shape), fit: 'contain' });
  let jpeg = image;
  for (const quality of QUALITIES) {
    jpeg = await fitted.jpeg({ quality }).toBuffer();
    if (jpeg.length < MAX_BYTES) break;
  }
  return jpeg;
}

import type { AskResponse } from '@aside/contract';
import sharp from 'sharp';
import { imageWork, type Jpeg } from '../media/jpeg';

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
export function imageThumbnail(image: Buffer, shape: Shape): Promise<Jpeg> {
  const size = thumbnailSize(shape);
  return imageWork(async () => {
    let bytes = image;
    for (const quality of QUALITIES) {
      bytes = await sharp(image)
        .resize({ ...size, fit: 'contain' })
        .jpeg({ quality })
        .toBuffer();
      if (bytes.length < MAX_BYTES) break;
    }
    return { bytes, ...size };
  });
}

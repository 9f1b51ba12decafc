import type { Question } from '../providers/types';
import { drawScene } from './scene';

const EDGE = 1024;

/** Art seeded by the prompt and marked DEMO. An edit paints it over the photo. */
export async function demoPicture({ model, prompt, photo }: Question): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const seed = `${model} ${prompt}`;
  if (!photo) {
    const scene = drawScene(seed, { width: EDGE, height: EDGE }, false);
    return sharp(Buffer.from(scene)).jpeg({ quality: 90 }).toBuffer();
  }
  const { data, info } = await sharp(photo)
    .resize(EDGE, EDGE, { fit: 'inside' })
    .toBuffer({ resolveWithObject: true });
  return sharp(data)
    .composite([{ input: Buffer.from(drawScene(seed, info, true)) }])
    .jpeg({ quality: 90 })
    .toBuffer();
}

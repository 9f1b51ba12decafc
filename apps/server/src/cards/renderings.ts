import { gzipSync } from 'node:zlib';
import { MINUTE_MS } from '@aside/contract';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../http/api-error';
import { imageWork } from '../media/jpeg';
import { sourcesOf } from '../requests/describe';
import type { Services } from '../services';
import { describeOpenedCard } from './describe';
import { cardPage } from './page';
import { cardDeleted, findCard, isShared, type SharedCard } from './queries';
import { drawTextPicture } from './text-picture';

type Bytes = Buffer<ArrayBuffer>;

interface Page {
  plain: Bytes;
  gzip: Bytes;
}

/** What the public sees of a card. A card never changes, so only its deletion can outdate these. */
export interface Renderings {
  /** Undefined if it is deleted. */
  page(origin: string, shareToken: string): Promise<Page | undefined>;
  picture(card: SharedCard): Promise<Bytes>;
  image(card: SharedCard): Promise<Bytes>;
}

/** A card is read in a burst after it is sent. Purging also takes a deleted one out of memory. */
const RECENT = { maxSize: 24 * 1024 * 1024, ttl: 10 * MINUTE_MS, ttlAutopurge: true };

export function createRenderings({ storage, files, settings }: Services): Renderings {
  const pages = new LRUCache<string, Page>({
    ...RECENT,
    sizeCalculation: ({ plain, gzip }) => plain.length + gzip.length,
  });
  const textPictures = new LRUCache<string, Bytes, SharedCard>({
    ...RECENT,
    sizeCalculation: bytes => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: (_token, _stale, { context: card }) =>
      imageWork(() =>
        drawTextPicture({ ...card, demo: card.demo === 1, sources: sourcesOf(card) })
      ),
  });

  async function readFile(key: string | null): Promise<Bytes> {
    if (key === null) throw new ApiError('not_found', 'This card has no image.');
    const bytes = await files.get(key);
    if (!bytes) throw cardDeleted();
    return bytes;
  }

  return {
    async page(origin, shareToken) {
      const key = `${origin} ${shareToken}`;
      const kept = pages.get(key);
      // The database is asked every time, as another process may have deleted the card.
      if (kept) return (await isShared(storage.db, shareToken)) ? kept : undefined;

      const card = await findCard(storage.db, shareToken);
      if (!card) return undefined;
      const html = cardPage(describeOpenedCard(origin, card), settings.ASIDE_APPLE_APP_ID);
      const plain = Buffer.from(html);
      // A copy, as zlib's result holds on to a whole 16 kB chunk.
      const page = { plain, gzip: Buffer.from(gzipSync(plain)) };
      pages.set(key, page);
      return page;
    },
    picture: card =>
      card.imageKey
        ? readFile(card.thumbnailKey)
        : textPictures.forceFetch(card.shareToken, { context: card }),
    image: card => readFile(card.imageKey),
  };
}

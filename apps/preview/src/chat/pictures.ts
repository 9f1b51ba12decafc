import { useEffect, useState } from 'react';

const CACHE = 'aside-pictures';

/** A delivered bubble holds its own copy, so it outlives the card, as it does in a real chat. */
export async function keepPicture(url: string): Promise<void> {
  await (await caches.open(CACHE)).add(url);
}

async function readPicture(url: string): Promise<Blob | undefined> {
  return (await caches.match(url, { cacheName: CACHE }))?.blob();
}

/** The kept copy's address, once it has been read. */
export function usePicture(url: string): string | undefined {
  const [source, setSource] = useState<string>();
  useEffect(() => {
    const reading = readPicture(url).then(blob => blob && URL.createObjectURL(blob));
    void reading.then(setSource);
    return () => void reading.then(kept => kept && URL.revokeObjectURL(kept));
  }, [url]);
  return source;
}

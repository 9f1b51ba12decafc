import type { Offer } from '@aside/contract';
import { useEffect, useReducer, useState } from 'react';
import { api, messageOf } from '../api';
import { billing } from '../device/billing';
import { useConnection } from '../user';

interface OfferState {
  offer: Offer | null;
  error: string | null;
  retry(): void;
}

/** The server's offer. The store's price replaces its own once known, as that is what is charged. */
export function useOffer(): OfferState {
  const online = useConnection(state => state.online);
  const [attempt, retry] = useReducer((attempts: number) => attempts + 1, 0);
  const [offer, setOffer] = useState<Offer | null>(null);
  const [storePrice, setStorePrice] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    async function load(): Promise<void> {
      const loaded = await api.getOffer();
      setOffer(loaded);
      const price = await billing.getPrice(loaded.productId).catch(() => null);
      if (price) setStorePrice(price);
    }
    setError(null);
    load().catch((failure: unknown) => isCurrent && setError(messageOf(failure)));
    return () => {
      isCurrent = false;
    };
  }, [attempt, online]);

  return { offer: offer && { ...offer, price: storePrice ?? offer.price }, error, retry };
}

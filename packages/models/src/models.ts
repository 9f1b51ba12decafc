import { MODEL_IDS } from '@aside/contract';
import { createPool } from './attempts/pool';
import { runAsk } from './attempts/run';
import { describeSlot } from './slots';
import type { Models, ModelsOptions } from './types';

export function createModels(options: ModelsOptions): Models {
  const pool = createPool();
  const list = MODEL_IDS.map(id => describeSlot(id, options));
  return {
    list: () => list,
    run: (ask, sink, signal) => runAsk({ ask, sink, signal, pool, options }),
    close: () => pool.close(),
  };
}

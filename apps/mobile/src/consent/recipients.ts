import type { ModelInfo } from '@aside/contract';

interface Recipient {
  provider: string;
  labels: string[];
}

/** Every company is named, as one whose key is added later is covered by the same consent. */
export function recipientsOf(models: ModelInfo[]): Recipient[] {
  return Array.from(new Set(models.map(model => model.provider)), provider => ({
    provider,
    labels: models.filter(model => model.provider === provider).map(model => model.label),
  }));
}

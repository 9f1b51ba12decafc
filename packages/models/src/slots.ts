import { SLOTS, type ModelId, type ModelInfo } from '@aside/contract';
import { PROVIDER_NAMES } from './providers';
import type { ModelsOptions, SlotChoice } from './types';

export const DEFAULT_SLOTS: Record<ModelId, SlotChoice> = {
  text_a: { provider: 'anthropic', model: 'claude-sonnet-5-6' },
  text_b: { provider: 'openai', model: 'gpt-6.1-terra' },
  // Google lets an answer grounded in its own search be shown only to the person who asked.
  text_c: { provider: 'perplexity', model: 'google/gemini-4-carbon' },
  text_d: { provider: 'perplexity', model: 'perplexity/sonar' },
  text_e: { provider: 'xai', model: 'grok-4.6' },
  image_a: { provider: 'openai', model: 'gpt-image-2.6-flare' },
  image_b: { provider: 'gemini', model: 'gemini-nano-banana-2.1' },
};

/** Each family is named as the slot that holds it by default. The first match wins. */
const FAMILIES: [RegExp, ModelId][] = [
  [/gpt-image/i, 'image_a'],
  [/gemini.*(image|banana)/i, 'image_b'],
  [/claude/i, 'text_a'],
  [/gpt/i, 'text_b'],
  [/gemini/i, 'text_c'],
  [/sonar/i, 'text_d'],
  [/grok/i, 'text_e'],
];

function labelOf(model: string): string {
  const family = FAMILIES.find(([pattern]) => pattern.test(model));
  return family ? SLOTS[family[1]].label : model.slice(model.lastIndexOf('/') + 1);
}

export function describeSlot(id: ModelId, { slots, accounts }: ModelsOptions): ModelInfo {
  const { provider, model } = slots[id];
  // Only xAI can search X.
  const lacksX = id === 'text_e' && provider !== 'xai';
  return {
    id,
    label: labelOf(model),
    description: lacksX ? 'Real-time insights from the web' : SLOTS[id].description,
    group: SLOTS[id].group,
    available: accounts[provider] !== undefined,
    provider: PROVIDER_NAMES[provider],
  };
}

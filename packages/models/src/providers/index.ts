import type { ModelGroup } from '@aside/contract';
import { PROVIDER_IDS, type ProviderId } from '../types';
import type { Adapter } from './adapter';
import { anthropic } from './anthropic';
import { gemini } from './gemini';
import { openai } from './openai';
import { perplexity } from './perplexity';
import { xai } from './xai';

export const ADAPTERS: Record<ProviderId, Adapter> = { anthropic, openai, perplexity, xai, gemini };

export const PROVIDER_NAMES = Object.fromEntries(
  PROVIDER_IDS.map(id => [id, ADAPTERS[id].name])
) as Record<ProviderId, string>;

export function canServe(provider: ProviderId, group: ModelGroup): boolean {
  return (group === 'text' ? 'answer' : 'draw') in ADAPTERS[provider];
}

import type { AskRequest, ModelId, NewRequest, OpenedCard } from '@aside/contract';
import { toPlainText } from '@aside/contract/markdown';

/** More than the chip's two lines can show. */
const SUMMARY_CHARACTERS = 200;

/** What a question follows. Only `about` is sent: the server looks up the rest itself. */
export interface FollowUp {
  about: { shareToken: string } | { requestId: string };
  model: ModelId;
  modelLabel: string;
  summary: string;
  /** Set when it follows an image, which the server then attaches to the request. */
  thumbnailUrl: string | null;
}

export function followUpOf({ id, model, modelLabel, prompt, response }: AskRequest): FollowUp {
  const words = response?.text ? toPlainText(response.text, response.sources.length) : prompt;
  return {
    about: { requestId: id },
    model,
    modelLabel,
    summary: Array.from(words.replace(/\s+/g, ' ')).slice(0, SUMMARY_CHARACTERS).join(''),
    thumbnailUrl: response?.thumbnailUrl ?? null,
  };
}

export function followUpOfCard(card: OpenedCard): FollowUp {
  return {
    about: { shareToken: card.shareToken },
    model: card.model,
    modelLabel: card.modelLabel,
    summary: card.preview,
    thumbnailUrl: card.imageUrl ? card.thumbnailUrl : null,
  };
}

export function followUpFields(
  followUp: FollowUp | null | undefined
): Pick<NewRequest, 'followUpCard' | 'followUpRequest'> {
  if (!followUp) return {};
  const { about } = followUp;
  return 'shareToken' in about
    ? { followUpCard: about.shareToken }
    : { followUpRequest: about.requestId };
}

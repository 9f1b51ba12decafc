import type { AskRequest, OpenedCard } from '@aside/contract';
import { describe, expect, it } from 'vitest';
import { followUpFields, followUpOf, followUpOfCard } from './follow-up';

const request = (response: object) =>
  ({ id: 'id', model: 'text_a', prompt: 'a cat surfing', response }) as AskRequest;

describe('a follow-up', () => {
  it("shows an answer's words, and sends only its id", () => {
    const followUp = followUpOf(request({ text: '**Go** early [1].\n\nBook.', sources: [{}] }));
    expect(followUp).toMatchObject({ summary: 'Go early. Book.', thumbnailUrl: null });
    expect(followUpFields(JSON.parse(JSON.stringify(followUp)))).toEqual({ followUpRequest: 'id' });
  });

  it("shows one's own image with its prompt", () => {
    expect(followUpOf(request({ text: null, thumbnailUrl: 'https://a.example/t' }))).toMatchObject({
      summary: 'a cat surfing',
      thumbnailUrl: 'https://a.example/t',
    });
  });

  it("does not take a text card's picture for an attachment", () => {
    const card = { shareToken: 'token', thumbnailUrl: 'https://a.example/t', imageUrl: null };
    const followUp = followUpOfCard(card as OpenedCard);
    expect(followUp.thumbnailUrl).toBeNull();
    expect(followUpFields(followUp)).toEqual({ followUpCard: 'token' });
  });
});

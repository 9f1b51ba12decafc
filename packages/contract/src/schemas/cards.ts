import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  mediaKeyField,
  modelField,
  requestIdField,
  requiredText,
  shareTokenField,
  timeField,
} from './fields';
import { responseSchema } from './requests';

export const newCardSchema = z.object({
  requestId: requestIdField,
  imageKey: mediaKeyField.nullish().describe('The uploaded image with its caption drawn on'),
});

export const cardSchema = z
  .object({
    shareToken: z.string(),
    url: z.url(),
    model: modelField,
    modelLabel: z.string(),
    demo: z.boolean(),
    preview: z.string(),
    sourceCount: z.int(),
    thumbnailUrl: z.url().describe('A JPEG 1,200 px wide, for the bubble and link previews'),
    imageUrl: z.url().nullable().describe("An image card's whole picture"),
    createdAt: timeField,
  })
  .meta({ id: 'Card' });

export const openedCardSchema = cardSchema
  .extend({ answeredAt: timeField, response: responseSchema })
  .meta({ id: 'OpenedCard' });

export const newReportSchema = z.object({
  shareToken: shareTokenField.nullish(),
  requestId: requestIdField.nullish(),
  reason: requiredText(LIMITS.reasonCharacters),
});

export type NewCard = z.infer<typeof newCardSchema>;
export type Card = z.infer<typeof cardSchema>;
export type OpenedCard = z.infer<typeof openedCardSchema>;
export type NewReport = z.infer<typeof newReportSchema>;

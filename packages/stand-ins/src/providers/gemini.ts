import { z } from 'zod';
import { base64Bytes, imageType, someText } from './fields';
import type { Call, Protocol, Question } from './types';

const PATH = /^\/v1beta\/models\/([^/:]+):generateContent$/;

const STATUSES: Record<number, string> = {
  400: 'INVALID_ARGUMENT',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  429: 'RESOURCE_EXHAUSTED',
  503: 'UNAVAILABLE',
};

const partSchema = z.strictObject({
  text: someText.optional(),
  inlineData: z.strictObject({ mimeType: imageType, data: base64Bytes }).optional(),
});

const requestSchema = z.strictObject({
  contents: z.tuple([z.strictObject({ role: z.literal('user'), parts: z.array(partSchema) })]),
  store: z.boolean().optional(),
  generationConfig: z.strictObject({
    responseModalities: z.array(z.enum(['TEXT', 'IMAGE'])).refine(kinds => kinds.includes('IMAGE')),
    imageConfig: z
      .strictObject({ aspectRatio: someText.optional(), imageSize: z.enum(['1K', '2K', '4K']) })
      .optional(),
  }),
});

function read({ path, body }: Call): Question {
  const [{ parts }] = requestSchema.parse(body).contents;
  return {
    model: path.replace(PATH, '$1'),
    prompt: parts.find(part => part.text)?.text ?? '',
    photo: parts.find(part => part.inlineData)?.inlineData?.data,
  };
}

function reply(image: Buffer | null): object {
  if (!image) return { candidates: [{ finishReason: 'NO_IMAGE' }] };
  const inlineData = { mimeType: 'image/jpeg', data: image.toString('base64') };
  return {
    candidates: [{ content: { role: 'model', parts: [{ inlineData }] }, finishReason: 'STOP' }],
    usageMetadata: { promptTokenCount: 20, candidatesTokenCount: 1290 },
  };
}

function error(code: number, message: string): object {
  return { error: { code, message, status: STATUSES[code] ?? 'INTERNAL' } };
}

export const gemini: Protocol = {
  basePath: '',
  badKey: { status: 400, body: error(400, 'API key not valid. Please pass a valid API key.') },
  error,
  endpoints: [
    {
      group: 'image',
      path: PATH,
      read,
      reply,
      refusal: {
        status: 200,
        body: { candidates: [{ content: {}, finishReason: 'IMAGE_SAFETY' }] },
      },
    },
  ],
};

import type { GenerateContentResponse, Part } from '@google/genai';
import { Fault } from '../attempts/faults';
import type { Adapter, Call, Line, RawImage } from './adapter';
import { geminiClient } from './clients';

const REFUSALS = new Set<string | undefined>([
  'SAFETY',
  'RECITATION',
  'BLOCKLIST',
  'PROHIBITED_CONTENT',
  'SPII',
  'IMAGE_SAFETY',
  'IMAGE_PROHIBITED_CONTENT',
  'IMAGE_RECITATION',
  'ESCALATION',
  'MODEL_ARMOR',
  'NO_IMAGE',
]);

function imageOf({ promptFeedback, candidates }: GenerateContentResponse): string | undefined {
  const { content, finishReason } = candidates?.[0] ?? {};
  if (promptFeedback?.blockReason || REFUSALS.has(finishReason)) throw new Fault('refused');
  // The operator's account is restricted. This SDK does not list the value yet.
  if (String(finishReason) === 'PUP_LIMITED_DISABLED') throw new Fault('bad_key');
  const parts = content?.parts ?? [];
  // Drafts come first, and the only image may be flagged as one: https://github.com/Lixpi/lixpi/issues/135
  const image = parts.findLast(part => part.inlineData?.data)?.inlineData?.data;
  const declinedInWords = finishReason === 'STOP' && parts.some(part => part.text && !part.thought);
  if (!image && declinedInWords) throw new Fault('refused');
  return image;
}

async function draw(call: Call, line: Line): Promise<RawImage> {
  const parts: Part[] = [{ text: call.prompt }];
  if (call.photo) {
    parts.push({ inlineData: { mimeType: 'image/jpeg', data: call.photo.toString('base64') } });
  }
  const client = await geminiClient(call, line.fetch);
  const reply = await client.models.generateContent({
    model: call.model,
    contents: [{ role: 'user', parts }],
    config: {
      responseModalities: ['IMAGE'],
      // With no ratio, an edit keeps the photo's.
      imageConfig: { imageSize: '1K', aspectRatio: call.photo ? undefined : '1:1' },
      store: false,
    },
  });
  const usage = reply.usageMetadata;
  return {
    base64: imageOf(reply),
    tokensIn: usage?.promptTokenCount ?? null,
    tokensOut: usage ? (usage.candidatesTokenCount ?? 0) + (usage.thoughtsTokenCount ?? 0) : null,
  };
}

export const gemini: Adapter = {
  name: 'Google',
  url: 'https://generativelanguage.googleapis.com',
  draw,
};

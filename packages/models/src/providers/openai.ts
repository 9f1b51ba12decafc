import type { Adapter, Call, Line, RawAnswer, RawImage, TextCall } from './adapter';
import { openaiClient } from './clients';
import { approximateLocation } from './location';
import { respond } from './responses';

function answer(call: TextCall, line: Line): Promise<RawAnswer> {
  // Left out, the location means the United States. With only its type, it means nowhere.
  const user_location = approximateLocation(call) ?? { type: 'approximate' };
  return respond(call, line, {
    tools: [{ type: 'web_search', user_location }],
    tool_choice: 'required',
    include: ['web_search_call.action.sources'],
    reasoning: { effort: 'low' },
  });
}

async function draw(call: Call, line: Line): Promise<RawImage> {
  const { model, prompt, photo } = call;
  const { images } = await openaiClient(call, line.fetch);
  // High quality often takes longer than the deadline.
  const request = { model, prompt, quality: 'medium', output_format: 'jpeg' } as const;
  // Edits can be stored, though this SDK's type has no field for it yet.
  const editing = { size: 'auto', store: false } as const;
  const { data, usage } = await (photo
    ? images.edit({
        ...request,
        ...editing,
        image: new File([photo], 'photo.jpg', { type: 'image/jpeg' }),
      })
    : images.generate({ ...request, size: '1024x1024' }));
  return {
    base64: data?.[0]?.b64_json,
    tokensIn: usage?.input_tokens ?? null,
    tokensOut: usage?.output_tokens ?? null,
  };
}

export const openai: Adapter = { name: 'OpenAI', url: 'https://api.openai.com/v1', answer, draw };

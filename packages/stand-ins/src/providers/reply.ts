import { demoAnswer } from '../demo/answer';
import { demoPicture } from '../demo/picture';
import type { Endpoint, JsonReply, Protocol, Question, Step, StreamEvent } from './types';

export type Reply = JsonReply | { events: StreamEvent[]; more(words: string): StreamEvent };

async function wholeReply(
  question: Question,
  step: Step,
  protocol: Protocol,
  endpoint: Endpoint
): Promise<JsonReply> {
  const { status = 200, replay, image, text, sources = [], narration } = step;
  if (replay) return { status, body: replay };
  if (status !== 200) return { status, body: protocol.error(status, 'A scripted failure') };
  if (step.refusal) return endpoint.refusal;
  if (endpoint.group === 'image') {
    const picture = image === undefined ? await demoPicture(question) : image;
    return { status, body: endpoint.reply(picture) };
  }
  const answer = text === undefined ? demoAnswer(question) : { text, sources };
  return { status, body: endpoint.reply({ ...answer, narration }) };
}

export async function replyTo(
  question: Question,
  step: Step,
  protocol: Protocol,
  endpoint: Endpoint
): Promise<Reply> {
  const { status, body } = await wholeReply(question, step, protocol, endpoint);
  if (status !== 200 || endpoint.group === 'image') return { status, body };
  return { events: Array.isArray(body) ? body : endpoint.events(body), more: endpoint.more };
}

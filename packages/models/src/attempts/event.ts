import type { EventSourceMessage } from 'eventsource-parser';
import { faultFrom } from './faults';

/** An event's JSON, with its `type` from either line. An error is thrown, however it is marked. */
export function parseEvent({ event: name, data }: EventSourceMessage): object | undefined {
  if (!data.startsWith('{')) {
    if (name === 'error') throw faultFrom({ message: data });
    return undefined;
  }
  const event: { type?: string | undefined; error?: unknown } = JSON.parse(data);
  event.type ??= name;
  if (name === 'error' || event.type === 'error' || (event.error && !event.type)) {
    throw faultFrom(event);
  }
  return event;
}

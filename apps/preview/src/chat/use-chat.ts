import { isBlank } from '@aside/contract';
import { mailboxes } from '../phone/extension';
import type { Person } from '../phone/views';
import { createSaved } from '../saved';
import type { Attachment } from './attachment';

/** What is in a message field, and once sent, in the thread. */
export interface Draft {
  text: string;
  attachment: Attachment | null;
}

export interface Message extends Draft {
  from: Person;
}

interface Chat {
  messages: Message[];
  fields: Record<Person, Draft>;
}

const EMPTY: Draft = { text: '', attachment: null };

export const useChat = createSaved<Chat>('chat', {
  messages: [],
  fields: { you: EMPTY, friend: EMPTY },
});

export function editField(person: Person, change: Partial<Draft>): void {
  useChat.setState(({ fields }) => ({
    fields: { ...fields, [person]: { ...fields[person], ...change } },
  }));
}

export function canSend({ text, attachment }: Draft): boolean {
  return attachment !== null || !isBlank(text);
}

export function send(from: Person): void {
  const { messages, fields } = useChat.getState();
  const draft = fields[from];
  if (!canSend(draft)) return;
  useChat.setState({
    messages: [...messages, { ...draft, from, text: draft.text.trim() }],
    fields: { ...fields, [from]: EMPTY },
  });
  if (draft.attachment) mailboxes[from].post({ type: 'sent', model: draft.attachment.model });
}

export type Person = 'you' | 'friend';

export interface View {
  person: Person;
  hasApp: boolean;
  /** Whom this person sees at the top of the conversation. */
  peer: string;
  label: string;
  description: string;
}

export const VIEWS = {
  you: {
    person: 'you',
    hasApp: true,
    peer: 'Friend',
    label: 'You',
    description: 'Ask, then send the result to the chat.',
  },
  friend: {
    person: 'friend',
    hasApp: true,
    peer: 'You',
    label: 'Friend with app',
    description: 'Opens the card and asks a follow-up.',
  },
  guest: {
    person: 'friend',
    hasApp: false,
    peer: 'You',
    label: 'Friend, no app',
    description: 'Taps through to a page that needs no app.',
  },
} as const satisfies Record<string, View>;

export type ViewId = keyof typeof VIEWS;

export const VIEW_IDS = Object.keys(VIEWS) as ViewId[];

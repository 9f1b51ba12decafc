import type { RequestKind } from '@aside/contract';
import type { IconName } from '../ui';

export interface Starter {
  icon: IconName;
  title: string;
  /** Put in the field, for the person to finish or send. */
  prompt: string;
}

export const STARTERS: Record<RequestKind, Starter[]> = {
  text: [
    { icon: 'check', title: 'Settle it', prompt: 'Is it true that ' },
    { icon: 'globe', title: 'Catch up', prompt: 'What’s the latest on ' },
    { icon: 'sparkle', title: 'Decide', prompt: 'Which is better, ' },
  ],
  vision: [
    { icon: 'info', title: 'Identify', prompt: 'What is this?' },
    { icon: 'caption', title: 'Translate', prompt: 'Translate the text in this photo' },
  ],
  image: [
    { icon: 'photo', title: 'Photo', prompt: 'A photo of ' },
    { icon: 'sparkle', title: 'Sticker', prompt: 'A cartoon sticker of ' },
    { icon: 'card', title: 'Invitation', prompt: 'A party invitation for ' },
  ],
  image_edit: [
    { icon: 'photo', title: 'Background', prompt: 'Make the background ' },
    { icon: 'wand', title: 'Restyle', prompt: 'Redraw this in the style of ' },
    { icon: 'plus', title: 'Add', prompt: 'Add ' },
  ],
};

import { ICONS, type IconName } from '@aside/mobile/src/ui/icons';
import type { ReactElement } from 'react';

export function Glyph({ name }: { name: IconName }): ReactElement {
  return (
    <svg className="glyph" viewBox="0 0 24 24" aria-hidden>
      <path d={ICONS[name]} />
    </svg>
  );
}

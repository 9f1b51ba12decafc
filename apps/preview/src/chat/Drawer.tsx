import { APP_NAME } from '@aside/contract';
import type { Presentation } from '@aside/mobile/src/device/chat-host/types';
import type { ReactElement } from 'react';
import { Glyph } from '../page/Glyph';
import { present } from '../phone/extension';
import { Frame } from '../phone/Frame';
import { dispatch } from '../phone/use-screen';
import type { Person } from '../phone/views';

interface DrawerProps {
  person: Person;
  presentation: Presentation;
}

export function Drawer({ person, presentation }: DrawerProps): ReactElement {
  const isCompact = presentation === 'compact';
  return (
    <div className={`drawer ${presentation}`}>
      <div className="handle">
        <button
          className="grabber"
          aria-label={`${isCompact ? 'Expand' : 'Collapse'} ${APP_NAME}`}
          onClick={() => present(isCompact ? 'expanded' : 'compact')}
        />
        <button
          className="round"
          aria-label={`Close ${APP_NAME}`}
          onClick={() => dispatch({ type: 'drawerClosed' })}
        >
          <Glyph name="chevronDown" />
        </button>
      </div>
      <Frame name="extension" title={`${APP_NAME} extension`} person={person} />
    </div>
  );
}

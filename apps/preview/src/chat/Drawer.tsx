import { APP_NAME } from '@aside/contract';
import type { Presentation } from '@aside/mobile/src/device/chat-host/types';
import type { ReactElement } from 'react';
import { Glyph } from '../page/Glyph';
import { Frame } from '../phone/Frame';
import { dispatch } from '../phone/use-screen';
import type { Person } from '../phone/views';
import { Grabber } from './Grabber';

interface DrawerProps {
  person: Person;
  presentation: Presentation;
}

export function Drawer({ person, presentation }: DrawerProps): ReactElement {
  return (
    <div className={`drawer ${presentation}`}>
      <div className="handle">
        <Grabber presentation={presentation} />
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

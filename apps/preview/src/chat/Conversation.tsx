import { APP_NAME } from '@aside/contract';
import type { ReactElement } from 'react';
import { Glyph } from '../page/Glyph';
import { dispatch, useScreen } from '../phone/use-screen';
import type { View } from '../phone/views';
import { Drawer } from './Drawer';
import { MessageField } from './MessageField';
import { Thread } from './Thread';
import './chat.css';
import './bubbles.css';

interface ConversationProps {
  view: View;
  isCovered: boolean;
}

export function Conversation({ view, isCovered }: ConversationProps): ReactElement {
  const drawer = useScreen(screen => screen.drawer);
  return (
    <div className="conversation" inert={isCovered}>
      <div className="chat" inert={drawer === 'expanded'}>
        <div className="peer">
          <span className="avatar">
            <Glyph name="account" />
          </span>
          <h2>{view.peer}</h2>
          {view.hasApp && (
            <button onClick={() => dispatch({ type: 'appOpened' })}>{APP_NAME} app</button>
          )}
        </div>
        <Thread view={view} />
        <MessageField view={view} />
      </div>
      {drawer !== 'closed' && <Drawer person={view.person} presentation={drawer} />}
    </div>
  );
}

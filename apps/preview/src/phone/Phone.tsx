import { APP_NAME } from '@aside/contract';
import type { ReactElement } from 'react';
import { Conversation } from '../chat/Conversation';
import { Glyph } from '../page/Glyph';
import { Frame } from './Frame';
import { useSheet } from './sheets';
import { SystemSheet } from './SystemSheet';
import { billings, useSubscriptions } from './test-store';
import { dispatch, useScreen } from './use-screen';
import { VIEWS, type Person } from './views';
import './phone.css';

export function Phone(): ReactElement {
  const { view, app } = useScreen();
  const openSheet = useSheet(state => state.open);
  const { person } = VIEWS[view];

  return (
    <main className="phone">
      <PendingPurchase person={person} />
      <div className="screen" inert={openSheet !== null}>
        <Conversation key={view} view={VIEWS[view]} isCovered={app !== null} />
        {app && (
          <div className="app">
            <button
              className="back"
              aria-label="Back to chat"
              autoFocus
              onClick={() => dispatch({ type: 'appLeft' })}
            >
              <Glyph name="back" /> Chat
            </button>
            <Frame key={app.link} name="app" title={`${APP_NAME} app`} person={person} />
          </div>
        )}
      </div>
      {openSheet && <SystemSheet {...openSheet} />}
    </main>
  );
}

function PendingPurchase({ person }: { person: Person }): ReactElement | null {
  const isPending = useSubscriptions(owned => owned[person]?.state === 'pending');
  if (!isPending) return null;
  return (
    <div className="pending" role="status">
      Test purchase pending
      <button onClick={() => billings[person].approve()}>Approve</button>
    </div>
  );
}

import { APP_NAME } from '@aside/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { environment } from '../device/environment';
import type { KeyboardSetup } from '../device/keyboard-setup/types';
import { Group, Row, showNotice } from '../ui';

const HOW_TO_USE = `In a chat, tap the keyboard button at the bottom of the screen, choose ${APP_NAME}, then tap Ask.`;
const HOW_TO_ENABLE = `Tap the row and switch on ${APP_NAME} in the list. Android warns about every keyboard; this one reads your draft only when you tap Ask.`;

export function KeyboardGroup({ setup }: { setup: KeyboardSetup }): ReactElement {
  const [isEnabled, setEnabled] = useState(false);

  useEffect(() => {
    const check = (): void => void setup.isEnabled().then(setEnabled);
    check();
    return environment.onForeground(check);
  }, [setup]);

  function openSettings(): void {
    setup.openSettings().catch(() => showNotice('Settings could not be opened.', 'error'));
  }

  return (
    <Group title="In your chats" footer={isEnabled ? HOW_TO_USE : HOW_TO_ENABLE}>
      <Row
        icon="keyboard"
        title={`${APP_NAME} keyboard`}
        value={isEnabled ? 'On' : 'Off'}
        onPress={openSettings}
      />
    </Group>
  );
}

import type { AskResponse } from '@aside/contract';
import Clipboard from '@react-native-clipboard/clipboard';
import type { ReactElement } from 'react';
import { IconButton, showNotice } from '../ui';
import { copyImage } from './copy-image';
import { textToCopy } from './copy-text';

async function copy(response: AskResponse): Promise<string> {
  if (response.imageUrl) return copyImage(response.imageUrl);
  Clipboard.setString(textToCopy(response));
  return 'Copied';
}

export function CopyButton({ response }: { response: AskResponse }): ReactElement {
  return (
    <IconButton
      small
      icon="copy"
      label="Copy"
      variant="neutral"
      onPress={() =>
        copy(response).then(showNotice, () => showNotice('It could not be copied.', 'error'))
      }
    />
  );
}

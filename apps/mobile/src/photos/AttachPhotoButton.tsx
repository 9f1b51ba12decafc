import type { ReactElement } from 'react';
import { photos } from '../device/photos';
import type { Photo } from '../device/photos/types';
import { IconButton, showNotice } from '../ui';

interface AttachPhotoButtonProps {
  /** From the tap until the photo is ready, which for one kept in the cloud takes seconds. */
  isPicking: boolean;
  setPicking: (isPicking: boolean) => void;
  onPicked: (photo: Photo) => void;
}

export function AttachPhotoButton({
  isPicking,
  setPicking,
  onPicked,
}: AttachPhotoButtonProps): ReactElement {
  async function pick(): Promise<void> {
    setPicking(true);
    try {
      const photo = await photos.pick();
      if (photo) onPicked(photo);
    } catch {
      showNotice('That file couldn’t be opened as a photo. Try a JPEG or PNG.', 'error');
    } finally {
      setPicking(false);
    }
  }

  return (
    <IconButton label="Attach photo" icon="photo" busy={isPicking} onPress={() => void pick()} />
  );
}

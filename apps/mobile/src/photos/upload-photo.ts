import { api, ApiError } from '../api';
import { photos } from '../device/photos';
import type { Photo } from '../device/photos/types';

/** The system may empty its cache under a saved draft. */
export const PHOTO_GONE = 'This photo is no longer here. Attach it again.';

/** Gives the server's key for it. */
export async function uploadPhoto({ uri }: Photo, signal?: AbortSignal): Promise<string> {
  const jpeg = await photos.readBytes(uri).catch(() => {
    throw new ApiError('invalid_image', PHOTO_GONE);
  });
  return api.upload(jpeg, signal);
}

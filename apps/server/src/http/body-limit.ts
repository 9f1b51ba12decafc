import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { Settings } from '../settings/settings';
import { ApiError } from './api-error';
import type { HttpEnv } from './routes';

function limitFor(path: string, settings: Settings): number {
  if (path === '/media') return settings.ASIDE_PHOTO_BYTES;
  return path.endsWith('/notifications')
    ? settings.ASIDE_NOTIFICATION_BYTES
    : settings.ASIDE_BODY_BYTES;
}

/** Refuses an oversize body before reading it, or as soon as it passes the limit. */
export function limitBodies(settings: Settings): MiddlewareHandler<HttpEnv> {
  return (c, next) => {
    const { headers } = c.env.incoming;
    const maxSize = limitFor(c.req.path, settings);
    const onError = (): never => {
      throw new ApiError('too_large', `body: must be at most ${Math.floor(maxSize / 1024)} kB`);
    };
    // Hono's own check builds a whole web Request, so it gets only the bodies of unknown length.
    if (headers['transfer-encoding']) return bodyLimit({ maxSize, onError })(c, next);
    return Number(headers['content-length']) > maxSize ? onError() : next();
  };
}

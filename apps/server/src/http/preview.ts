import { serveStatic } from '@hono/node-server/serve-static';
import type { MiddlewareHandler } from 'hono';
import { createRoutes, type Routes } from './routes';

function cached(policy: string): MiddlewareHandler {
  return async (c, next) => {
    await next();
    if (c.res.ok) c.header('Cache-Control', policy);
  };
}

/** The browser preview, which only local mode serves. */
export function previewRoutes(root: string): Routes {
  const routes = createRoutes();
  const files = serveStatic({ root });
  // Assets have their hash in their name. Being cached lets the preview open with no connection.
  routes.get('/assets/*', cached('max-age=31536000, immutable'), files);
  for (const page of ['/', '/:file{[\\w-]+\\.html}']) routes.get(page, cached('no-cache'), files);
  return routes;
}

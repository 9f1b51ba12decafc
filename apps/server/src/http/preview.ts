import { serveStatic } from '@hono/node-server/serve-static';
import { createRoutes, type Routes } from './routes';

/** The browser preview, which only local mode serves. */
export function previewRoutes(root: string): Routes {
  const routes = createRoutes();
  const files = serveStatic({ root });
  for (const path of ['/', '/:file{[\\w-]+\\.\\w+}', '/assets/*']) routes.get(path, files);
  return routes;
}

import { createRoutes, type Routes } from '../http/routes';
import type { Settings } from '../settings/settings';

/** The files that let a card's link open the app. Each exists once its settings are set. */
export function appLinkRoutes(settings: Settings): Routes {
  const { ASIDE_APPLE_TEAM_ID: team, ASIDE_APPLE_BUNDLE_ID: bundle } = settings;
  const { ASIDE_GOOGLE_PACKAGE: name, ASIDE_GOOGLE_CERT_SHA256: fingerprints } = settings;
  const routes = createRoutes();

  if (team && bundle) {
    // The first match wins, so a card's pictures and its report form stay in the browser.
    const components = [{ '/': '/c/*/?*', exclude: true }, { '/': '/c/*' }];
    const file = { applinks: { details: [{ appIDs: [`${team}.${bundle}`], components }] } };
    routes.get('/.well-known/apple-app-site-association', c => c.json(file));
  }

  if (name && fingerprints) {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: name,
        sha256_cert_fingerprints: fingerprints,
      },
    };
    routes.get('/.well-known/assetlinks.json', c => c.json([statement]));
  }

  return routes;
}

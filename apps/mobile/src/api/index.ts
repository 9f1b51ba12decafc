import { billing } from '../device/billing';
import { environment } from '../device/environment';
import { secureStore } from '../device/secure-store';
import { createApi } from './client';

export { hasEnded } from './client';
export { ApiError, hasCode, messageOf, OFFLINE_MESSAGE } from './error';

export const api = createApi({
  serverUrl: environment.serverUrl,
  fetch: (url, init) => fetch(url, init),
  secureStore,
  billing,
});

export { OfflineBanner } from './OfflineBanner';
export { onReconnect, onUserCleared, useConnection, useModels, useUser } from './stores';
export { useSession } from './use-session';
export type { UserState } from './user-store';

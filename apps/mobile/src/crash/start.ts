import { crashReporter } from '../device/crash';
import { useUser, type UserState } from '../user';

function nameUser({ userId }: UserState, before?: UserState): void {
  if (userId !== before?.userId) crashReporter.setUser(userId);
}

/** Safe to call from both roots of one runtime. */
export function startCrashReports(): void {
  crashReporter.start();
  nameUser(useUser.getState());
  useUser.subscribe(nameUser);
}

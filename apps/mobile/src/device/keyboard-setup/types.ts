/** Android's way into a chat is a small keyboard, which the person switches on once. */
export interface KeyboardSetup {
  isEnabled(): Promise<boolean>;
  openSettings(): Promise<void>;
}

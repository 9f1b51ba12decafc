export interface Environment {
  /** With no trailing slash. */
  serverUrl: string;
  timezone(): string | undefined;
  /** The system's text size, which React Native cannot read inside an iOS extension. */
  fontScale(): number;
  /** Calls back when the person returns to the app or the extension. */
  onForeground(listener: () => void): () => void;
}

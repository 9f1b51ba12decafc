/** Loads on first use, and once. Imported up front, the SDKs would add 700 ms to every start. */
export function lazy<T>(load: () => Promise<T>): () => Promise<T> {
  let loading: Promise<T> | undefined;
  return () => (loading ??= load());
}

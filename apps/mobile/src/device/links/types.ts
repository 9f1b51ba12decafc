/** Links that open the container app. They are untrusted: any app can send one. */
export interface Links {
  /** The one that launched the app is delivered first. */
  subscribe(listener: (url: string) => void): () => void;
}

/** Whether the phone has a network. Whether our server answers is for the API client to find. */
export interface Connectivity {
  subscribe(listener: (connected: boolean) => void): () => void;
}

export interface NetworkService {
  /** Reports changes of the device's connection, which do not prove that the API answers. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

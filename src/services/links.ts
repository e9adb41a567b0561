export interface LinkService {
  /** Returns the URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each URL that reaches the running app. */
  subscribe(listener: (url: string) => void): () => void;
  /** Hands `url` to another app. Rejects if none can open it. */
  openUrl(url: string): Promise<void>;
  /** Opens Limni's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface SharingService {
  /** Opens the system share sheet. Resolves when the user shares or cancels. */
  shareLink(link: { title: string; url: string }): Promise<void>;
}

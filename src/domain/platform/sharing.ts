/** The system's share sheet. Cancelling it is not an error. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
}

export interface UrlOpener {
  /** Hands a `tel:` or `https:` URL to the system. Rejects when no app can open it. */
  openUrl(url: string): Promise<void>;
}

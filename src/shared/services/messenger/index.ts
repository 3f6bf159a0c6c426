/** Hands a text to another app. The app itself sends nothing. */
export interface Messenger {
  /** Null in a browser, which cannot tell. */
  hasWhatsApp(): Promise<boolean | null>;
  /** `phone` is international digits. */
  openChat(phone: string, text: string): Promise<unknown>;
  /** The share sheet, or the clipboard in a browser. */
  share(text: string): Promise<unknown>;
}

export const chatLinkOf = (phone: string, text: string): string =>
  `https://wa.me/${phone}?text=${encodeURIComponent(text)}`;

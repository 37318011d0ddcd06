export type Clock = {
  now(): Date;
  /** Returns a function that cancels. */
  after(milliseconds: number, run: () => void): () => void;
};

/** What the system says of the connection. No host is ever probed. */
export type Connection = { isOnline(): Promise<boolean> };

export type Locale = {
  /** A BCP 47 tag, for dates and plurals. */
  languageTag: string;
  /** An ISO 3166 code, or empty. */
  country: string;
};

export type Links = {
  /** A link that opens the app at a path such as `item/ID`. */
  toApp(path: string): string;
  /** False if the device cannot make calls. */
  call(phoneNumber: string): Promise<boolean>;
  /** The system's settings page for this app. */
  openSettings: (() => Promise<void>) | null;
};

/** Storage that a browser may clear by itself, unless it agrees to keep it. */
export type ErasableStorage = {
  askToKeep(): Promise<boolean>;
  isKept(): Promise<boolean>;
};

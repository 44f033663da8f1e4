export interface Credentials {
  token: string;
  userId: string;
}

/** Keeps the signed-in account's credentials between launches. */
export interface TokenStore {
  /** Resolves to null when nobody is signed in, or when the stored value is unreadable. */
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
  /** Reports changes made by another instance of the app, on platforms that can run several. */
  subscribe?(listener: () => void): () => void;
}

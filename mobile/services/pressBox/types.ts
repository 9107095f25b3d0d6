export interface WatchedFile {
  name: string;
  /** Reads the file's current contents. Rejects with a message that is fit to show. */
  readBytes(): Promise<ArrayBuffer>;
}

export interface FileWatcher {
  /** Resolves to `null` if the user closes the picker. */
  pickFile(): Promise<WatchedFile | null>;
  /** Calls `onTick` every second, also in a background tab. Returns a function that stops it. */
  startTicker(onTick: () => void): () => void;
}

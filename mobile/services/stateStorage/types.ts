import type { Storage } from "redux-persist";

/** The persisted state, by slice name. */
export type StoredSlices = Record<string, unknown>;

/** Another instance of the app changed the stored slices from `base` to `stored`. */
export interface StoredChange {
  base: StoredSlices;
  stored: StoredSlices;
}

/** The storage engine for one redux-persist key. */
export interface StateStorage extends Storage {
  /** Reports other instances' changes to `sliceNames`. `onChange` must apply each to the store. */
  watchSlices(sliceNames: string[], onChange: (change: StoredChange) => void): void;
}

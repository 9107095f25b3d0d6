import AsyncStorage from "@react-native-async-storage/async-storage";

import { isSameJson, mergeChanges } from "@/services/stateStorage/mergeChanges";
import type { StateStorage, StoredSlices } from "@/services/stateStorage/types";

/** redux-persist stores an object whose values are JSON strings. Unreadable `text` has no slices. */
function parseSlices(text: string | null): StoredSlices {
  try {
    const entries = Object.entries(JSON.parse(text ?? "{}") as Record<string, string>);
    return Object.fromEntries(entries.map(([name, json]) => [name, JSON.parse(json)]));
  } catch {
    return {};
  }
}

function serializeSlices(slices: StoredSlices): string {
  const entries = Object.entries(slices).map(([name, slice]) => [name, JSON.stringify(slice)]);
  return JSON.stringify(Object.fromEntries(entries));
}

function pickSlices(slices: StoredSlices, names: string[]): StoredSlices {
  return Object.fromEntries(names.map((name) => [name, slices[name]]));
}

/** The tabs of a browser share localStorage, so each writes only what it has changed. */
export function createStateStorage(): StateStorage {
  let storageKey: string | undefined;
  /** This tab's state when it was last read or written. */
  let base: StoredSlices = {};

  /** Returns null if the stored state is missing, or is not of the version of `local`. */
  function readCompatibleSlices(key: string, local: StoredSlices): StoredSlices | null {
    const stored = parseSlices(localStorage.getItem(key));
    return isSameJson(stored._persist, local._persist) ? stored : null;
  }

  return {
    ...AsyncStorage,

    async getItem(key: string) {
      const text = await AsyncStorage.getItem(key);
      storageKey = key;
      base = parseSlices(text);
      return text;
    },

    async setItem(key: string, text: string) {
      const local = parseSlices(text);
      const merged = mergeChanges(base, local, readCompatibleSlices(key, local) ?? base);
      await AsyncStorage.setItem(key, serializeSlices(merged));
      base = local;
    },

    watchSlices(sliceNames, onChange) {
      window.addEventListener("storage", ({ key }) => {
        const slices = key === storageKey ? readCompatibleSlices(key, base) : null;
        if (!slices) return;
        const stored = pickSlices(slices, sliceNames);
        onChange({ base: pickSlices(base, sliceNames), stored });
        base = { ...base, ...stored };
      });
    },
  };
}

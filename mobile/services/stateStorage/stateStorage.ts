import AsyncStorage from "@react-native-async-storage/async-storage";

import type { StateStorage } from "@/services/stateStorage/types";

/** A phone runs one instance of the app, so there are no other instances' changes to report. */
export function createStateStorage(): StateStorage {
  return { ...AsyncStorage, watchSlices: () => undefined };
}

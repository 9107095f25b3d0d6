import AsyncStorage from "@react-native-async-storage/async-storage";

/** Browsers have no keychain. AsyncStorage uses the origin's localStorage. */
export function readSecret(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

/** A `value` of null deletes the secret. */
export function writeSecret(key: string, value: string | null): Promise<void> {
  return value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value);
}

/** Calls `onChange` when another tab changes or clears the secret. */
export function watchSecret(key: string, onChange: () => void): void {
  window.addEventListener("storage", (event) => {
    if (event.key === key || event.key === null) onChange();
  });
}

import * as SecureStore from "expo-secure-store";

/** Background refresh reads the session while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key, OPTIONS);
}

/** A `value` of null deletes the secret. */
export function writeSecret(key: string, value: string | null): Promise<void> {
  return value === null
    ? SecureStore.deleteItemAsync(key, OPTIONS)
    : SecureStore.setItemAsync(key, value, OPTIONS);
}

/** Reports changes made by another instance of the app. A phone runs only one. */
export const watchSecret: (key: string, onChange: () => void) => void = () => undefined;

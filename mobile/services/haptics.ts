import { selectionAsync } from "expo-haptics";

export function playSelectionHaptic(): void {
  // A device without a haptic engine rejects, which the user need not hear about.
  selectionAsync().catch(() => undefined);
}

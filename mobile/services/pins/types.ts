import type { AppThunk } from "@/app/store";
import type { Pin } from "@/slices/pins";

/** Every result but "pinned" names the system setting that the user has to turn on. */
export type PinResult = "pinned" | "liveActivitiesDisabled" | "notificationsDisabled";

/** Shows pinned games outside the Game screen. */
export interface PinDisplay {
  /** One more pin replaces the oldest. */
  maxPinCount: number;
  /** Adds `pin` to the store, if the system can show it. */
  startPin(pin: Pin): AppThunk<Promise<PinResult>>;
  /** Makes the system's display match the store, and removes the pins that are over. */
  syncPins(): AppThunk<Promise<void>>;
  /** Registers the tasks that the system starts without a screen. */
  registerTasks?(): void;
}

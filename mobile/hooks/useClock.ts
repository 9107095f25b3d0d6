import { getLocalDate } from "@chalkline/core/format/dates";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const TICK_INTERVAL_MS = 15_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** A value derived from the current time. The component renders again only when the value changes. */
export function useClock<Value extends string | number | boolean | null>(
  deriveValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => deriveValue(Date.now()));
}

/** Today's date (YYYY-MM-DD) in the viewer's time zone. */
export function useToday(): string {
  return useClock(getLocalDate);
}

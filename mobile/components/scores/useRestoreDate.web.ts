import { useEffect, useState } from "react";

import type { TabScreenProps } from "@/app/routes";

const STORAGE_KEY = "scoreboardDate";

function readDate(): string | null {
  try {
    return sessionStorage.getItem(STORAGE_KEY);
  } catch {
    return null;
  }
}

function writeDate(date: string): void {
  try {
    sessionStorage.setItem(STORAGE_KEY, date);
  } catch {
    // Storage is blocked or full, so Back after a reload opens today.
  }
}

/**
 * A reload rebuilds the navigation state from the address of the top screen alone. This gives a
 * Scores screen that mounts beneath it the date that it last had in this browser tab.
 */
export function useRestoreDate({ navigation, route }: TabScreenProps<"Scores">): void {
  const [storedDate] = useState(() => (navigation.isFocused() ? null : readDate()));
  useEffect(() => {
    if (storedDate) navigation.setParams({ date: storedDate });
  }, [navigation, storedDate]);

  const date = route.params?.date ?? "";
  useEffect(() => writeDate(date), [date]);
}

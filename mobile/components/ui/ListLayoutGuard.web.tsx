import { useIsFocused } from "@react-navigation/native";
import { Activity, type ReactNode } from "react";

/**
 * Pauses a list's effects while its screen is covered. The screen then has `display: none`, so
 * FlashList would measure every row as empty and lose its scroll position.
 */
export function ListLayoutGuard({ children }: { children: ReactNode }) {
  return <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>;
}

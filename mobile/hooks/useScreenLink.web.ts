import { useLinkProps } from "@react-navigation/native";

import type { RootStackParams } from "@/app/routes";
import type { ScreenLink } from "@/app/screenLink";

/** Dragging an anchor would cancel the swipe or pan that began on it. */
function disableDragging(element: unknown): void {
  if (element instanceof HTMLElement) element.draggable = false;
}

/** The props that make a `Pressable` or a `Text` an anchor. The browser handles modified clicks. */
export function useScreenLink(link: ScreenLink) {
  return { ...useLinkProps<RootStackParams>(link), ref: disableDragging };
}

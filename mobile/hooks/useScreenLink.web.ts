import { NavigationRouteContext, useLinkProps } from "@react-navigation/native";
import { use } from "react";

import type { RootStackParams } from "@/app/routes";
import { resolveLink, type ScreenLink } from "@/app/screenLink";

/** Dragging an anchor would cancel the swipe or pan that began on it. */
function disableDragging(element: unknown): void {
  if (element instanceof HTMLElement) element.draggable = false;
}

/** The props that make a `Pressable` or a `Text` an anchor. The browser handles modified clicks. */
export function useScreenLink(link: ScreenLink) {
  const route = use(NavigationRouteContext);
  return { ...useLinkProps<RootStackParams>(resolveLink(link, route)), ref: disableDragging };
}

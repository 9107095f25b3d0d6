import { NavigationRouteContext, useLinkProps } from "@react-navigation/native";
import { use } from "react";

import type { RootStackParams } from "@/app/routes";
import { resolveLink, type ScreenLink } from "@/app/screenLink";

/** The props that make a `Pressable` or a `Text` open `link`. On a phone it is an ordinary press. */
export function useScreenLink(link: ScreenLink) {
  const route = use(NavigationRouteContext);
  const { onPress } = useLinkProps<RootStackParams>(resolveLink(link, route));
  return { role: "button", onPress } as const;
}

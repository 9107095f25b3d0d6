import { useLinkProps } from "@react-navigation/native";

import type { RootStackParams } from "@/app/routes";
import type { ScreenLink } from "@/app/screenLink";

/** The props that make a `Pressable` or a `Text` open `link`. On a phone it is an ordinary press. */
export function useScreenLink(link: ScreenLink) {
  const { onPress } = useLinkProps<RootStackParams>(link);
  return { onPress };
}

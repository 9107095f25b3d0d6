import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { buildLink } from "@/app/screenLink";
import { Touchable } from "@/components/ui/Touchable";

interface PlayerTargetProps {
  playerId: string | null | undefined;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the page of `playerId`. Without one, it is a plain view. */
export function PlayerTarget({ playerId, "aria-label": label, ...props }: PlayerTargetProps) {
  if (!playerId) return <View {...props} />;
  return <Touchable {...props} aria-label={label} link={buildLink("Player", { playerId })} />;
}

import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import type { AccentName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface IconTileProps {
  icon: IconName;
  accent?: AccentName;
  size?: number;
}

/** An icon on a tinted, rounded square. */
export function IconTile({ icon, accent = "primary", size = 36 }: IconTileProps) {
  const { color, tint } = useTheme().accents[accent];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tint,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} style={{ color }} />
    </View>
  );
}

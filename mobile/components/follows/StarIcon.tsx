import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { BRAND } from "@/constants/theme";

interface StarIconProps {
  isFilled: boolean;
  size: number;
}

export const StarIcon = memo(function StarIcon({ isFilled, size }: StarIconProps) {
  if (!isFilled) return <Icon name="star-outline" size={size} color="outline" />;
  // Gold alone lacks contrast on a light card, so it is outlined.
  return (
    <View>
      <Icon name="star" size={size} style={styles.fill} />
      <Icon name="star-outline" size={size} color="warning" style={styles.outline} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { color: BRAND.gold },
  outline: { position: "absolute" },
});

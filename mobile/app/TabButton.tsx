import { useEffect, useState } from "react";
import { Animated, StyleSheet } from "react-native";

import type { Tab } from "@/app/tabs";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type PressProps, Touchable } from "@/components/ui/Touchable";
import { NATIVE_DRIVER } from "@/constants/animation";
import { RADII } from "@/constants/layout";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useTheme } from "@/hooks/useTheme";

interface TabButtonProps extends PressProps {
  tab: Tab;
  isSelected: boolean;
}

export function TabButton({ tab, isSelected, ...pressProps }: TabButtonProps) {
  const { colors, accents } = useTheme();
  const prefersReducedMotion = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const accent = accents[tab.accent];
  const color = isSelected ? accent.color : colors.secondary;

  useEffect(() => {
    if (!isSelected || prefersReducedMotion) return;
    scale.setValue(0.8);
    Animated.spring(scale, { toValue: 1, friction: 5, tension: 160, ...NATIVE_DRIVER }).start();
  }, [isSelected, prefersReducedMotion, scale]);

  return (
    <Touchable
      role="tab"
      aria-label={tab.name}
      aria-selected={isSelected}
      hasHaptic
      {...pressProps}
      style={styles.button}
    >
      <Animated.View
        style={[
          styles.capsule,
          isSelected && { backgroundColor: accent.tint },
          { transform: [{ scale }] },
        ]}
      >
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} style={{ color }} />
      </Animated.View>
      <Text numberOfLines={1} maxFontSizeMultiplier={1.15} style={[styles.label, { color }]}>
        {tab.name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  capsule: {
    width: 48,
    height: 32,
    borderRadius: RADII.card,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { fontSize: 11, lineHeight: 14, fontWeight: "700" },
});

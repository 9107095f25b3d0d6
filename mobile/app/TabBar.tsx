import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";

import { TabButton } from "@/app/TabButton";
import { type Tab, TABS } from "@/app/tabs";
import { TAB_LIST_PROPS } from "@/constants/accessibility";
import { BRAND } from "@/constants/theme";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { createThemedStyles } from "@/hooks/useTheme";

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  if (isWideLayout) return null;

  function selectTab({ name }: Tab) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <LinearGradient colors={BRAND.gradient} start={[0, 0]} end={[1, 0]} style={styles.line} />
      <View {...TAB_LIST_PROPS} aria-label="Sections" style={styles.tabs}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={state.routes[state.index]?.name === tab.name}
            onPress={() => selectTab(tab)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card },
  line: { height: 2 },
  tabs: { flexDirection: "row" },
}));

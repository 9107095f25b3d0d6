import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { CommonActions } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";

import { buildLink, type ScreenLink } from "@/app/screenLink";
import { TabButton } from "@/app/TabButton";
import { type Tab, TABS } from "@/app/tabs";
import { TAB_LIST_PROPS } from "@/constants/accessibility";
import { BRAND } from "@/constants/theme";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { createThemedStyles } from "@/hooks/useTheme";

/** The tab keeps its params, such as the scoreboard's date. */
function buildTabLink({ name }: Tab): ScreenLink {
  const action = CommonActions.navigate(name, undefined, { merge: true });
  return { ...buildLink("Tabs", { screen: name }), action };
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  if (isWideLayout) return null;

  function emitTabPress({ name }: Tab) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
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
            link={buildTabLink(tab)}
            onPress={() => emitTabPress(tab)}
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

import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { buildLink } from "@/app/screenLink";
import { TabButton } from "@/app/TabButton";
import { TABS } from "@/app/tabs";
import { Logo } from "@/components/ui/Logo";
import { TAB_LIST_PROPS } from "@/constants/accessibility";
import { SIDE_RAIL_WIDTH, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

/** The tabs of a wide window. Unlike the tab bar, the rail stays beside pushed screens. */
export function SideRail({ selectedTabName }: { selectedTabName: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.rail, { paddingTop: insets.top + SPACING.medium }]}>
      <View style={styles.logo}>
        <Logo size={48} />
      </View>
      <View {...TAB_LIST_PROPS} aria-label="Sections" style={styles.tabs}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedTabName}
            link={buildLink("Tabs", { screen: tab.name }, { pop: true })}
          />
        ))}
      </View>
      <LinearGradient colors={BRAND.gradient} style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { width: SIDE_RAIL_WIDTH, backgroundColor: colors.card, gap: SPACING.gutter },
  logo: { alignItems: "center" },
  tabs: { flex: 1, maxHeight: 360 },
  line: { position: "absolute", top: 0, bottom: 0, right: 0, width: 2 },
}));

import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { WidgetLabel, WidgetTile } from "@/components/widget/WidgetTile";
import { RADII, SPACING } from "@/constants/layout";
import { BRAND, SHADOWS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { WidgetContent } from "@/widgets/widgetContent";
import { buildWidgetLayout, WIDGET_PALETTES, type WidgetSize } from "@/widgets/widgetLayout";

/** The widget's dimensions on an iPhone that is 390 points wide. */
const DIMENSIONS = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

/** The home screen widget, drawn with the app's components on a wallpaper. */
export function WidgetPreview({ content, size }: { content: WidgetContent; size: WidgetSize }) {
  const colors = WIDGET_PALETTES[useTheme().isDark ? "dark" : "light"];
  const layout = buildWidgetLayout(content.games, size);
  const availableWidth = useWindowDimensions().width - 2 * (SPACING.gutter + SPACING.medium);
  const transform = [{ scale: Math.min(1, availableWidth / DIMENSIONS[size].width) }];

  return (
    <LinearGradient
      colors={BRAND.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.wallpaper}
    >
      <View
        role="group"
        aria-label="Widget preview"
        style={[styles.widget, DIMENSIONS[size], { backgroundColor: colors.background, transform }]}
      >
        <View style={[styles.header, layout.isNarrow && styles.narrowHeader]}>
          {!layout.isNarrow && <WidgetLabel text="Chalkline" size={12} color={colors.brand} />}
          <WidgetLabel text={content.updateLabel} size={10} color={colors.secondaryText} />
        </View>
        {content.games.length > 0 ? (
          layout.rows.map((games, index) => (
            <View key={index} style={styles.row}>
              {games.map((game) => (
                <WidgetTile key={game.url} game={game} layout={layout} colors={colors} />
              ))}
            </View>
          ))
        ) : (
          <View style={styles.empty}>
            <Icon name="baseball-outline" size={30} style={{ color: colors.brand }} />
            <WidgetLabel text={content.emptyMessage} size={13} color={colors.text} />
          </View>
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    alignItems: "center",
    paddingVertical: 32,
    borderRadius: RADII.sheet,
    overflow: "hidden",
  },
  widget: { padding: 10, gap: 5, borderRadius: 22, boxShadow: SHADOWS.floating },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 6,
  },
  narrowHeader: { justifyContent: "center" },
  row: { flex: 1, flexDirection: "row", gap: 5 },
  empty: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.gap },
});

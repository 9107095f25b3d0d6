import { StyleSheet, Text, View } from "react-native";

import { TeamMark } from "@/components/ui/TeamMark";
import { RADII } from "@/constants/layout";
import type { WidgetGame } from "@/widgets/widgetContent";
import type { WidgetLayout, WidgetPalette } from "@/widgets/widgetLayout";

/** Text of a fixed size, as on the home screen. */
export function WidgetLabel({ text, size, color }: { text: string; size: number; color: string }) {
  const style = { fontSize: size, fontWeight: size > 15 ? "800" : "700", color } as const;
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, style]}>
      {text}
    </Text>
  );
}

interface WidgetTileProps {
  game: WidgetGame;
  layout: WidgetLayout;
  colors: WidgetPalette;
}

export function WidgetTile({ game, layout, colors }: WidgetTileProps) {
  const status = (
    <View
      style={
        layout.isNarrow ? styles.statusRow : [styles.statusColumn, { width: layout.statusWidth }]
      }
    >
      <View style={game.isLive && [styles.pill, { backgroundColor: colors.live }]}>
        <WidgetLabel
          text={game.status}
          size={10}
          color={game.isLive ? colors.onLive : colors.text}
        />
      </View>
      {game.caption !== undefined && (
        <WidgetLabel text={game.caption} size={10} color={colors.secondaryText} />
      )}
    </View>
  );
  return (
    <View
      accessible
      role="img"
      aria-label={game.description}
      style={[styles.tile, { backgroundColor: colors.tile }]}
    >
      <View style={[styles.fill, { gap: layout.markSize / 6 }]}>
        {layout.isNarrow && status}
        {game.teams.map((team) => {
          const color = team.hasLost ? colors.secondaryText : colors.text;
          const mark = {
            abbreviation: team.initials,
            primaryColor: team.backgroundColor,
            secondaryColor: team.borderColor,
            logoUrl: team.logoUri ?? null,
          };
          return (
            <View key={team.name} style={styles.team}>
              <TeamMark team={mark} size={layout.markSize} />
              <View style={[styles.fill, { marginLeft: layout.markSize / 4 }]}>
                <WidgetLabel text={team[layout.nameField]} size={layout.nameSize} color={color} />
              </View>
              <WidgetLabel text={team.score} size={layout.scoreSize} color={color} />
            </View>
          );
        })}
      </View>
      {!layout.isNarrow && status}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  label: { fontVariant: ["tabular-nums"] },
  tile: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 7,
    borderRadius: RADII.control,
  },
  team: { flexDirection: "row", alignItems: "center" },
  statusRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  statusColumn: { alignItems: "center", gap: 3 },
  pill: { paddingHorizontal: 5, paddingVertical: 2, borderRadius: RADII.pill },
});

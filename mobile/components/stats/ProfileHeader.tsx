import type { Team } from "@chalkline/core/schemas/teams";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldLines } from "@/components/stats/FieldLines";
import type { Stat } from "@/components/stats/StatFigure";
import { StatTiles } from "@/components/stats/StatTiles";
import { BadgedName } from "@/components/ui/BadgedName";
import { Card } from "@/components/ui/Card";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/layout";
import { addOpacity } from "@/utils/color";
import { buildRoundel } from "@/utils/roundel";

interface ProfileHeaderProps {
  team: Team;
  name: string;
  /** Follows the name. */
  badge?: ReactNode;
  caption: string;
  details: string;
  stats: Stat[];
  /** The buttons. */
  children: ReactNode;
}

/** The top of a team's or player's page, in the team's colours. */
export function ProfileHeader({
  team,
  name,
  badge,
  caption,
  details,
  stats,
  children,
}: ProfileHeaderProps) {
  const { backgroundColor, borderColor, textColor: color } = buildRoundel(team);
  return (
    <Card isFlush style={styles.card}>
      <View style={[styles.banner, { backgroundColor, borderColor }]}>
        <FieldLines color={color} />
        <View style={styles.identity}>
          <View style={[styles.markRing, { backgroundColor: addOpacity(color, 0.2) }]}>
            <TeamMark team={team} size={68} />
          </View>
          <View style={styles.labels}>
            <Text variant="caption" style={{ color }}>
              {caption}
            </Text>
            <BadgedName
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              badge={badge}
              style={[styles.name, { color }]}
            >
              {name}
            </BadgedName>
            {details !== "" && (
              <Text variant="label" style={{ color }}>
                {details}
              </Text>
            )}
          </View>
        </View>
        <View style={styles.buttons}>{children}</View>
      </View>
      {stats.length > 0 && (
        <View style={styles.stats}>
          <StatTiles stats={stats} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.group },
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.gutter,
    padding: SPACING.gutter,
    borderBottomWidth: 4,
    overflow: "hidden",
  },
  // The buttons share its row where it gets this width.
  identity: {
    flexGrow: 1,
    width: 340,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
  },
  markRing: { padding: SPACING.tight, borderRadius: RADII.pill },
  labels: { flex: 1, gap: 2 },
  name: { fontSize: 26, lineHeight: 30 },
  stats: { padding: SPACING.gap },
  buttons: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
});

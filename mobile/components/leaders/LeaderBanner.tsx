import type { Leader, LeaderBoard } from "@chalkline/core/schemas/leaders";
import type { Team } from "@chalkline/core/schemas/teams";
import { StyleSheet, View } from "react-native";

import type { ScreenLink } from "@/app/screenLink";
import { countLeaders, formatLeaderFigure } from "@/components/leaders/leaderText";
import { FieldLines } from "@/components/stats/FieldLines";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { buildRoundel } from "@/utils/roundel";

export interface LeaderEntryProps {
  board: LeaderBoard;
  leader: Leader;
  team: Team;
  /** A player's team, or a team's conference. */
  details: string | undefined;
  link: ScreenLink;
}

/** The first entry of a leader card, in the team's colours. */
export function LeaderBanner({ board, leader, team, details, link }: LeaderEntryProps) {
  const { backgroundColor, textColor: color } = buildRoundel(team);
  return (
    <Touchable link={link} style={[styles.banner, { backgroundColor }]}>
      <FieldLines color={color} />
      <View style={styles.ring}>
        <TeamMark team={team} size={46} />
      </View>
      <View style={styles.labels}>
        <Text variant="caption" style={{ color }}>
          {countLeaders(board) > 1 ? "Tied for 1st" : "1st"}
        </Text>
        <Text variant="cardTitle" style={[styles.name, { color }]}>
          {leader.name}
        </Text>
        <Text variant="meta" style={{ color }}>
          {details}
        </Text>
      </View>
      <Text
        variant="score"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.value, { color }]}
      >
        {formatLeaderFigure(board.stat, leader)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gutter,
    overflow: "hidden",
  },
  ring: { padding: 2, borderWidth: 2.5, borderColor: BRAND.gold, borderRadius: RADII.pill },
  labels: { flex: 1 },
  name: { fontWeight: "800" },
  value: { fontSize: 32, lineHeight: 38, fontWeight: "900" },
});

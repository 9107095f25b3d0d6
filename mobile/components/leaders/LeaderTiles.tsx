import type { Sport } from "@chalkline/core/games/sports";
import type { LeaderStat } from "@chalkline/core/leaders/leaderStats";
import type { LeaderBoard, LeaderSummary } from "@chalkline/core/schemas/leaders";
import { View } from "react-native";

import {
  countLeaders,
  formatLeaderFigure,
  getLeaderStatName,
} from "@/components/leaders/leaderText";
import { buildLeaderLink } from "@/components/leaders/buildLeaderLink";
import { Footnote, PARTIAL_FIGURE_NOTE } from "@/components/stats/Footnote";
import { Card } from "@/components/ui/Card";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

/** The boards of the first `count` of `stats` that have a leader. */
export function selectBoards(
  summary: LeaderSummary | undefined,
  stats: LeaderStat[],
  count: number,
): LeaderBoard[] {
  const boards = summary?.boards.filter(({ leaders }) => leaders.length > 0) ?? [];
  return stats.flatMap((stat) => boards.filter((board) => board.stat === stat)).slice(0, count);
}

interface LeaderTilesProps {
  boards: LeaderBoard[];
  sport: Sport;
  season: number;
  title?: string;
  /** Names each leader's team. */
  hasTeams?: boolean;
}

/** A card with one tile for the leader of each of `boards`. */
export function LeaderTiles({ boards, sport, season, title, hasTeams }: LeaderTilesProps) {
  const styles = useStyles();
  const { getTeam } = useTeams(sport, season);

  function renderTile(board: LeaderBoard) {
    const [leader] = board.leaders;
    if (!leader) return null;
    const team = getTeam(leader.teamId);
    return (
      <Touchable
        key={board.stat}
        link={buildLeaderLink(leader, board.stat, season)}
        style={styles.tile}
      >
        <Text variant="meta" color="secondary">
          {getLeaderStatName(board.stat, sport)}
          {countLeaders(board) > 1 && " (tied)"}
        </Text>
        <View style={styles.figure}>
          <Text variant="figure" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatLeaderFigure(board.stat, leader)}
          </Text>
          {hasTeams && <TeamMark team={team} size={26} />}
        </View>
        <Text variant="smallLabel">{leader.name}</Text>
        {hasTeams && (
          <Text variant="meta" color="secondary">
            {team.short}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      {title !== undefined && (
        <Text role="heading" variant="caption" color="secondary" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.tiles}>{boards.map(renderTile)}</View>
      {boards.some(({ leaders }) => leaders[0]?.isPartial) && (
        <Footnote>{PARTIAL_FIGURE_NOTE}</Footnote>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.gap },
  title: { paddingHorizontal: SPACING.gap, paddingTop: SPACING.tight },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.tight },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    paddingHorizontal: 10,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  figure: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
}));

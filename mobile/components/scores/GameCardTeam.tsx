import { getWinningSide, hasScoreToShow } from "@chalkline/core/games/gameStatus";
import type { Game, Side } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { formatRecord, hasPlayed } from "@chalkline/core/format/teamRecord";
import { StyleSheet, View } from "react-native";

import { FollowStar } from "@/components/follows/FollowStar";
import { Score } from "@/components/scores/Score";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";

export function GameCardTeam({ game, side, team }: { game: Game; side: Side; team: Team }) {
  const winningSide = getWinningSide(game);
  const hasLost = winningSide !== null && winningSide !== side;
  const color = hasLost ? "secondary" : "text";
  return (
    <View style={styles.row}>
      <FollowStar targetType="team" targetId={team.id} name={team.short} />
      <View aria-hidden style={styles.team}>
        <TeamMark team={team} size={30} />
        <View style={styles.labels}>
          <Text
            variant="label"
            color={color}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.name, winningSide === side && styles.winner, hasLost && styles.loser]}
          >
            {team.pollRank !== null && (
              <Text variant="caption" color="secondary">
                {team.pollRank}{" "}
              </Text>
            )}
            {team.short}
          </Text>
          {hasPlayed(team.record) && team.divisionOne && (
            <Text variant="meta" color="secondary" style={styles.record}>
              {formatRecord(team.record)}
            </Text>
          )}
        </View>
      </View>
      {hasScoreToShow(game) && (
        <View aria-hidden style={styles.score}>
          <Score
            gameId={game.id}
            runs={side === "home" ? game.homeRuns : game.awayRuns}
            variant="figure"
            color={color}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={hasLost ? styles.loser : styles.winner}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "box-none",
  },
  team: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    // Overlaps the empty edge of the star's touch target.
    marginLeft: -6,
    pointerEvents: "none",
  },
  labels: { flex: 1, paddingVertical: 2 },
  name: { lineHeight: 18, letterSpacing: -0.2 },
  record: { fontSize: 11, lineHeight: 14 },
  winner: { fontWeight: "800" },
  loser: { fontWeight: "500" },
  score: { minWidth: 28, alignItems: "flex-end", pointerEvents: "none" },
});

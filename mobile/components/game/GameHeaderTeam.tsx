import { getWinningSide, hasScoreToShow } from "@chalkline/core/games/gameStatus";
import type { Game, Side } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { formatRecord, hasPlayed } from "@chalkline/core/format/teamRecord";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { Score } from "@/components/scores/Score";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { COMPACT_LAYOUT_WIDTH, MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";

const MARK_SIZE = 56;
const COMPACT_MARK_SIZE = 46;
const SCORE_WIDTH = 54;

/** One half of the header: the team, which opens its page, and its score toward the middle. */
export function GameHeaderTeam({ game, side, team }: { game: Game; side: Side; team: Team }) {
  const markSize =
    useWindowDimensions().width < COMPACT_LAYOUT_WIDTH ? COMPACT_MARK_SIZE : MARK_SIZE;
  const winningSide = getWinningSide(game);
  const hasLost = winningSide !== null && winningSide !== side;
  const isHome = side === "home";
  const columnStyle = hasScoreToShow(game) ? styles.outerColumn : styles.fullColumn;
  return (
    <View style={styles.half}>
      <Touchable
        aria-label={team.short}
        link={buildLink("Team", { teamId: team.id })}
        style={isHome ? styles.homeTeam : styles.awayTeam}
      >
        <View style={[columnStyle, styles.mark]}>
          <TeamMark team={team} size={markSize} />
        </View>
        <Text
          variant="smallLabel"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={[columnStyle, styles.name]}
        >
          {team.pollRank !== null && (
            <Text variant="caption" style={styles.secondary}>
              {team.pollRank}{" "}
            </Text>
          )}
          {team.short}
        </Text>
        {hasPlayed(team.record) && team.divisionOne && (
          <Text variant="meta" style={[columnStyle, styles.secondary]}>
            {formatRecord(team.record)}
          </Text>
        )}
      </Touchable>
      {hasScoreToShow(game) && (
        <View style={[styles.scoreFrame, isHome ? styles.homeScore : styles.awayScore]}>
          <Score
            testID={`${side}-score`}
            gameId={game.id}
            runs={side === "home" ? game.homeRuns : game.awayRuns}
            variant="score"
            allowFontScaling={false}
            style={hasLost ? styles.losingScore : styles.score}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  awayTeam: { alignItems: "flex-start" },
  homeTeam: { alignItems: "flex-end" },
  // A name that is wider than this column extends inward, under the score.
  outerColumn: { minWidth: "58%" },
  fullColumn: { minWidth: "100%" },
  mark: { height: MARK_SIZE, alignItems: "center", justifyContent: "center" },
  name: { marginTop: SPACING.gap, fontSize: 14, color: BRAND.onNavy, textAlign: "center" },
  secondary: { color: BRAND.onNavySecondary, textAlign: "center" },
  awayScore: { right: 0, alignItems: "flex-end" },
  homeScore: { left: 0, alignItems: "flex-start" },
  scoreFrame: {
    position: "absolute",
    minWidth: SCORE_WIDTH,
    height: MARK_SIZE,
    paddingHorizontal: SPACING.tight,
    justifyContent: "center",
  },
  score: { color: BRAND.onNavy },
  losingScore: { color: BRAND.onNavySecondary, fontWeight: "500" },
});

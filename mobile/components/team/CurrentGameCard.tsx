import {
  formatSeriesScore,
  getSeriesScore,
  groupBySeries,
} from "@chalkline/core/games/seriesGroups";
import type { TeamDetail } from "@chalkline/core/schemas/teams";
import { findCurrentGame } from "@chalkline/core/teams/teamSchedule";
import { StyleSheet, View } from "react-native";

import { GameRow } from "@/components/team/GameRow";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { useToday } from "@/hooks/useClock";
import { useLatestGames } from "@/hooks/useLatestGame";
import { useTeams } from "@/hooks/useTeams";
import { joinDetails } from "@/utils/joinDetails";

/** The team's live or next game. Renders nothing once its schedule has ended. */
export function CurrentGameCard({ detail: { team, season, schedule } }: { detail: TeamDetail }) {
  const today = useToday();
  const games = useLatestGames(schedule);
  const { getTeam } = useTeams(team.sport, season);
  const game = findCurrentGame(games, today);
  if (!game) return null;

  const isLive = game.status === "live";
  const seriesGames = groupBySeries(games).find((group) => group.includes(game));
  const seriesScore = seriesGames && getSeriesScore(seriesGames, team.id, today);
  return (
    <Card isFlush style={isLive && styles.liveCard}>
      <View style={styles.heading}>
        <Text role="heading" variant="caption" color={isLive ? "loss" : "secondary"}>
          {isLive ? "Live now" : "Up next"}
        </Text>
        {game.series && (
          <Text variant="meta" color="secondary">
            {joinDetails(
              `Game ${game.series.gameNumber} of ${game.series.gameCount}`,
              seriesScore && formatSeriesScore(seriesScore),
            )}
          </Text>
        )}
      </View>
      <GameRow game={game} teamId={team.id} getTeam={getTeam} />
    </Card>
  );
}

const styles = StyleSheet.create({
  liveCard: { borderColor: BRAND.live },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.gap,
    paddingTop: 10,
    paddingHorizontal: SPACING.medium,
  },
});

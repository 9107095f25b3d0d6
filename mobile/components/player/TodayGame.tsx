import { formatRelativeDate } from "@chalkline/core/format/dates";
import { formatGameStatus } from "@chalkline/core/games/gameStatus";
import { getTeamSport } from "@chalkline/core/games/sports";
import { formatResult, getTeamScore } from "@chalkline/core/games/teamScore";
import { listPlateAppearances } from "@chalkline/core/plays/groupPlays";
import type { GameLogEntry } from "@chalkline/core/schemas/players";
import { summarizeBoxLine } from "@chalkline/core/stats/lineText";
import { countPlateAppearances } from "@chalkline/core/stats/playerRole";
import { View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { PlateAppearances } from "@/components/game/plays/PlateAppearances";
import { BattersFaced } from "@/components/player/BattersFaced";
import { describeOpponent } from "@/components/player/gameLogText";
import { OutcomePill } from "@/components/stats/OutcomePill";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useGameLongPoll } from "@/hooks/useGameLongPoll";
import { usePolling } from "@/hooks/usePolling";
import { useTeams } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";
import { useGetGameQuery } from "@/slices/games";
import { joinDetails } from "@/utils/joinDetails";

function listLoggedLines({ batting, pitching }: GameLogEntry) {
  return [
    batting && ({ type: "bat", stats: batting } as const),
    pitching && ({ type: "pitch", stats: pitching } as const),
  ].filter((line) => line !== null);
}

/** A player's line and plate appearances in one of today's games. */
export function TodayGame({ entry, playerId }: { entry: GameLogEntry; playerId: string }) {
  const styles = useStyles();
  const today = useToday();
  const { gameId, gameNumber, teamId } = entry;
  const { getTeam } = useTeams(getTeamSport(teamId));
  const query = useGetGameQuery(gameId);
  const detail = query.currentData;
  usePolling(query, detail && [detail.game]);
  useGameLongPoll(gameId, detail?.game);

  const result = formatResult(detail ? getTeamScore(detail.game, teamId) : entry);
  const lines = detail?.box.filter((line) => line.playerId === playerId) ?? listLoggedLines(entry);
  // Box scores list a pitcher who did not bat among the batters too.
  const shownLines = lines.filter(
    (line) => lines.length === 1 || line.type === "pitch" || countPlateAppearances(line.stats) > 0,
  );
  return (
    <View style={styles.game}>
      <Touchable link={buildLink("Game", { gameId })} style={styles.header}>
        <View style={styles.labels}>
          <Text variant="caption" color="secondary">
            {joinDetails(
              `${formatRelativeDate(entry.date, today)} ${describeOpponent(entry, getTeam)}`,
              gameNumber > 1 && `Game ${gameNumber}`,
            )}
          </Text>
          {shownLines.map((line) => (
            <Text key={line.type} variant="section">
              {summarizeBoxLine(line)}
            </Text>
          ))}
        </View>
        {result === null ? (
          <Pill accent="live" label={detail ? formatGameStatus(detail.game) : "Live"} />
        ) : (
          <OutcomePill label={result} />
        )}
        <Icon name="chevron-forward" size={16} color="secondary" />
      </Touchable>
      {detail && listPlateAppearances(detail.plays, playerId, "bat").length > 0 && (
        <View style={styles.appearances}>
          <PlateAppearances detail={detail} playerId={playerId} />
        </View>
      )}
      {detail && <BattersFaced detail={detail} playerId={playerId} style={styles.appearances} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  game: { borderBottomWidth: 1, borderBottomColor: colors.border },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.tight,
    padding: SPACING.medium,
  },
  appearances: {
    paddingHorizontal: SPACING.medium,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  labels: { flex: 1, gap: 2 },
}));
